import type { RatingPage } from '@sticker-trade/core/ratings/rating';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/features/accounts/use-me';
import { useSafetyItems } from '@/features/blocks/safety-items';
import { formatAgo } from '@/i18n/format';
import { json } from '@/platform/api';
import { usePages } from '@/platform/use-pages';
import { RowGroup } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { Menu } from '@/ui/menu';
import { QueryView } from '@/ui/query-view';
import { ShowMore } from '@/ui/show-more';
import { Stars } from '@/ui/stars';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { ratingsApi } from './ratings-api';

/** What partners said of someone, newest first. */
export function RatingList({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation(['offers', 'common']);
  const query = usePages(['ratings', userId], (cursor): Promise<RatingPage> =>
    json(ratingsApi.collectors[':id'].ratings.$get({ param: { id: userId }, query: { cursor } })),
  );
  return (
    <QueryView query={query}>
      {({ pages }) => {
        const ratings = pages.flatMap((page) => page.ratings);
        if (ratings.length === 0) return <Text color="quiet">{t('rate.none')}</Text>;
        return (
          <>
            <RowGroup>
              {ratings.map((rating) => (
                <RatingRow key={rating.id} rating={rating} />
              ))}
            </RowGroup>
            <ShowMore query={query} />
          </>
        );
      }}
    </QueryView>
  );
}

function RatingRow({ rating }: { rating: RatingPage['ratings'][number] }): ReactElement {
  const { t } = useTranslation(['offers', 'common']);
  const [menuOpen, setMenuOpen] = useState(false);
  const safetyItems = useSafetyItems();
  const mine = useMe().id === rating.raterId;
  const title = t('rate.by', { name: rating.raterName || t('common:deletedUser') });
  return (
    <Row align="flex-start" style={{ padding: SPACE.xs, paddingLeft: SPACE.lg }}>
      <Column gap="xs" grow style={{ paddingVertical: SPACE.sm }}>
        <Stars value={rating.stars} />
        {rating.comment ? <Text>{rating.comment}</Text> : null}
        <Text variant="small" color="quiet">
          {`${rating.raterName || t('common:deletedUser')} · ${formatAgo(rating.createdAt)}`}
        </Text>
      </Column>
      {!mine && (
        <IconButton icon={Ellipsis} color="quiet" label={title} onPress={() => setMenuOpen(true)} />
      )}
      <Menu
        visible={menuOpen}
        title={title}
        items={safetyItems(
          { kind: 'rating', id: rating.id },
          { userId: rating.raterId, displayName: rating.raterName },
        )}
        onDismiss={() => setMenuOpen(false)}
      />
    </Row>
  );
}
