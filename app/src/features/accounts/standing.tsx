import type { Me } from '@sticker-trade/core/accounts/profile';
import { TRADES_FOR_BADGE } from '@sticker-trade/core/plans/plans';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/i18n/format';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Divider, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';

function Figure({
  value,
  label,
  starred,
}: {
  value: string;
  label: string;
  starred?: boolean;
}): ReactElement {
  return (
    <Column accessible gap="none" align="center" style={{ flexGrow: 1 }}>
      <Row gap="xs">
        <Text variant="display">{value}</Text>
        {starred && <Icon icon={Star} size={24} color="goldInk" fill="gold" />}
      </Row>
      <Text variant="small" color="quiet">
        {label}
      </Text>
    </Column>
  );
}

type Figures = Pick<Me, 'ratingAvg' | 'ratingCount' | 'completedTrades' | 'partnerCount'>;

export function StandingFigures({ person }: { person: Figures }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  return (
    <Row wrap>
      <Figure
        value={person.ratingCount > 0 ? formatNumber(person.ratingAvg, 1) : t('common:unrated')}
        starred={person.ratingCount > 0}
        label={t('profile.ratings', { count: person.ratingCount })}
      />
      <Figure
        value={formatNumber(person.completedTrades)}
        label={t('profile.trades', { count: person.completedTrades })}
      />
      <Figure
        value={formatNumber(person.partnerCount)}
        label={t('profile.partners', { count: person.partnerCount })}
      />
    </Row>
  );
}

/** The reputation that other collectors see, and the way to the badge. */
export function Standing({ me }: { me: Me }): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const done = Math.min(me.completedTrades, TRADES_FOR_BADGE);
  const progress = t('profile.badgeProgress', { done, total: TRADES_FOR_BADGE });
  return (
    <Card>
      <StandingFigures person={me} />
      {!me.verified && (
        <>
          <Divider />
          <Row gap="md">
            <Icon icon={BadgeCheck} size={28} color="outline" />
            <Column gap="xs" grow>
              <Text variant="label">{progress}</Text>
              <ProgressBar label={progress} value={done} max={TRADES_FOR_BADGE} color="gold" />
              {me.plan === 'free' && (
                <Text variant="small" color="quiet">
                  {t('profile.badgeNeedsPro')}
                </Text>
              )}
            </Column>
          </Row>
        </>
      )}
    </Card>
  );
}
