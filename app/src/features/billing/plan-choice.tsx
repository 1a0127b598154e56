import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StorePlan } from '@/platform/store-types';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';
import { CheckMark } from '@/ui/toggle-rows';
import { Touchable } from '@/ui/touchable';

interface PlanChoiceProps {
  plans: readonly StorePlan[];
  chosenId: string;
  onChoose: (id: string) => void;
}

export function PlanChoice({ plans, chosenId, onChoose }: PlanChoiceProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('billing');
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label={t('choosePlan')}>
      {plans.map(({ id, period, priceText }) => (
        <Column key={id} basis={140}>
          <Touchable
            role="radio"
            aria-checked={id === chosenId}
            onPress={() => onChoose(id)}
            style={[styles.plan, id === chosenId && styles.chosen]}
          >
            <Row justify="space-between">
              <Text variant="heading">{t(`period.${period}`)}</Text>
              <CheckMark round checked={id === chosenId} />
            </Row>
            <Text variant="label">{t(`price.${period}`, { price: priceText })}</Text>
          </Touchable>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  plan: {
    flexGrow: 1,
    gap: SPACE.xs,
    padding: SPACE.md,
    borderWidth: 2,
    borderColor: colors.hairline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.gold, backgroundColor: colors.goldSoft },
}));
