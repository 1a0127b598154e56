import type { ReactElement } from 'react';
import { RangeInput } from '@/platform/range-input';
import { Column, Row } from './layout';
import { Stepper, type StepperProps } from './stepper';
import { Text } from './text';
import { useColors } from './theme';

/** Whole numbers, by dragging or by "−" and "+". `onChange` fires at every step of a drag. */
export function Slider({
  valueText,
  ...props
}: Omit<StepperProps, 'children'> & { valueText: string }): ReactElement {
  const colors = useColors();
  return (
    <Column gap="xs">
      <Row>
        <Text variant="label" color="quiet" style={{ flex: 1 }}>
          {props.label}
        </Text>
        <Text variant="heading">{valueText}</Text>
      </Row>
      <Stepper {...props}>
        <RangeInput
          {...props}
          valueText={valueText}
          color={colors.primary}
          trackColor={colors.outline}
        />
      </Stepper>
    </Column>
  );
}
