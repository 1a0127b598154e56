import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalog } from '@/features/catalogs/use-catalog';
import { captionOf, useCatalogNames } from '@/features/catalogs/use-names';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { StickerTile } from '@/ui/sticker-tile';
import { Text } from '@/ui/text';

const FIRST_SHOWN = 10;
const MORE_SHOWN = 120;
const TILE_WIDTH = 58;

interface StickerListProps {
  catalogId: string;
  ids: readonly string[];
  /** Says which album, for people who share several. */
  named: boolean;
}

/** Starts short, so that both directions of a swap fit on one screen. */
export function StickerList({ catalogId, ids, named }: StickerListProps): ReactElement {
  const { t } = useTranslation();
  const { catalogName, stickerLabel } = useCatalogNames();
  const [shown, setShown] = useState(FIRST_SHOWN);
  const visible = new Set(ids.slice(0, shown));
  return (
    <QueryView query={useCatalog(catalogId)}>
      {(catalog) => (
        <Column gap="xs">
          {named && (
            <Text variant="label" color="quiet">
              {catalogName(catalog)}
            </Text>
          )}
          <Row wrap>
            {catalog.stickers
              .filter(({ id }) => visible.has(id))
              .map((sticker) => (
                <StickerTile
                  key={sticker.id}
                  sticker={sticker}
                  copies={1}
                  caption={captionOf(sticker)}
                  label={stickerLabel(sticker)}
                  width={TILE_WIDTH}
                />
              ))}
          </Row>
          {ids.length > shown && (
            <Button
              kind="text"
              compact
              label={`${t('showMore')} (${ids.length - shown})`}
              onPress={() => setShown(shown + MORE_SHOWN)}
            />
          )}
        </Column>
      )}
    </QueryView>
  );
}
