import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { Text } from './text';

export interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Given, "+" stays active at the maximum and calls this: the way to the Paywall. */
  onBeyondMax?: () => void;
  /** Stands between the buttons in place of the number. */
  children?: ReactNode;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  onBeyondMax,
  children,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const look = { color: 'onPrimarySoft', fill: 'primarySoft' } as const;
  return (
    <Row>
      <IconButton
        {...look}
        icon={Minus}
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      {children ?? (
        <Text variant="title" center aria-live="polite" style={{ minWidth: 40 }}>
          {value}
        </Text>
      )}
      <IconButton
        {...look}
        icon={Plus}
        label={t('increase', { label })}
        disabled={value >= max && !onBeyondMax}
        onPress={() => (value < max ? onChange(value + 1) : onBeyondMax?.())}
      />
    </Row>
  );
}
