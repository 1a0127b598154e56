import type { Match } from '@sticker-trade/core/matches/wire';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/i18n/format';
import { Avatar } from '@/ui/avatar';
import { VerifiedBadge } from '@/ui/badges';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Rating } from '@/ui/stars';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';

function Count({
  label,
  count,
  mine,
}: {
  label: string;
  count: number;
  mine?: true;
}): ReactElement {
  const styles = useStyles();
  const fill = count === 0 ? styles.none : mine ? styles.get : styles.give;
  const ink = count === 0 ? 'quiet' : mine ? 'onPrimarySoft' : 'spare';
  return (
    <Row basis={120} justify="space-between" style={[styles.count, fill]}>
      <Text variant="label" color={ink}>
        {label}
      </Text>
      <Text variant="title" color={ink}>
        {formatNumber(count)}
      </Text>
    </Row>
  );
}

/** Answers "is this worth the trip?" at a glance. */
export const MatchRow = memo(function MatchRow({ match }: { match: Match }): ReactElement {
  const { t } = useTranslation(['matches', 'common']);
  const styles = useStyles();
  const { theyHave, theyNeed } = match;
  const distance = t('common:distance', { km: match.distanceKm });
  return (
    <Card style={styles.card} onPress={() => router.push(`/collectors/${match.userId}`)}>
      <Row gap="md">
        <Avatar name={match.displayName} />
        <Row grow wrap gap="xs">
          <Column gap="none" basis={120}>
            <Row gap="xs">
              <Text variant="strong" numberOfLines={2} style={styles.name}>
                {match.displayName}
              </Text>
              {match.verified && <VerifiedBadge compact />}
            </Row>
            <Text variant="small" color="quiet">
              {`${distance} · ${t(`activity.${match.lastActive}`)}`}
            </Text>
          </Column>
          <Rating average={match.ratingAvg} count={match.ratingCount} />
        </Row>
      </Row>
      <Row wrap accessible role="img" aria-label={t('counts', { theyHave, theyNeed })}>
        <Count mine label={t('youGet')} count={theyHave} />
        <Count label={t('theyGet')} count={theyNeed} />
      </Row>
    </Card>
  );
});

const useStyles = makeStyles((colors) => ({
  card: { padding: SPACE.md, gap: SPACE.sm },
  name: { flexShrink: 1 },
  count: {
    paddingHorizontal: SPACE.md,
    paddingVertical: 2,
    borderRadius: RADIUS.tile,
  },
  get: { backgroundColor: colors.primarySoft },
  give: { backgroundColor: colors.spareSoft },
  none: { backgroundColor: colors.well },
}));
