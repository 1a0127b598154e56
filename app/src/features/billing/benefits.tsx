import { PLAN_LIMIT_NAMES, PLAN_LIMITS, type PlanLimit } from '@sticker-trade/core/plans/plans';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

/** All that PRO gives, led by what lifts the limit just met. */
export function Benefits({ first }: { first?: PlanLimit }): ReactElement {
  const { t } = useTranslation('billing');
  const names = first
    ? [first, ...PLAN_LIMIT_NAMES.filter((name) => name !== first)]
    : PLAN_LIMIT_NAMES;
  return (
    <Section title={t('benefitsTitle')}>
      <Card>
        <Column gap="sm" role="list">
          {names.map((name) => (
            <Row key={name} gap="md" role="listitem">
              <Icon icon={Check} color="goldInk" size={20} />
              <Column grow>
                <Text variant={name === first ? 'strong' : 'body'}>
                  {t(`benefits.${name}`, PLAN_LIMITS[name])}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </Section>
  );
}
