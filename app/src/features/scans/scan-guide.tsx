import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import BookOpen from 'lucide-react-native/icons/book-open';
import Layers from 'lucide-react-native/icons/layers';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/ui/banner';
import { RowGroup } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { StickerTile } from '@/ui/sticker-tile';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';

const TURNS = ['-8deg', '3deg', '10deg'];
const CORNERS = [
  { top: 0, left: 0, borderTopWidth: 3, borderLeftWidth: 3 },
  { top: 0, right: 0, borderTopWidth: 3, borderRightWidth: 3 },
  { bottom: 0, left: 0, borderBottomWidth: 3, borderLeftWidth: 3 },
  { bottom: 0, right: 0, borderBottomWidth: 3, borderRightWidth: 3 },
];

/** What to photograph, under a viewfinder that holds three of this album's own stickers. */
export function ScanGuide({ catalog: { stickers } }: { catalog: Catalog }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('scan');
  const named = stickers.some(({ playerName }) => playerName);
  return (
    <>
      <View aria-hidden style={styles.finder}>
        {CORNERS.map((corner, index) => (
          <View key={index} style={[styles.corner, corner]} />
        ))}
        {TURNS.map((rotate, index) => {
          const sticker = stickers[Math.floor((stickers.length * (index + 0.1)) / TURNS.length)];
          return (
            <View key={rotate} style={{ transform: [{ rotate }] }}>
              {sticker && (
                <StickerTile sticker={{ ...sticker, foil: index === 1 }} copies={1} width={68} />
              )}
            </View>
          );
        })}
      </View>
      {!named && <Banner message={t('noNames')} />}
      <RowGroup>
        <ListRow
          icon={Layers}
          title={t('guide.pile')}
          subtitle={t(named ? 'guide.eitherSide' : 'guide.backsUp')}
        />
        <ListRow icon={BookOpen} title={t('guide.page')} subtitle={t('guide.onePage')} />
        <ListRow icon={Sun} title={t('guide.light')} subtitle={t('guide.noGlare')} />
      </RowGroup>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  finder: {
    flexDirection: 'row',
    alignSelf: 'center',
    gap: SPACE.md,
    padding: SPACE.xl,
    marginVertical: SPACE.xs,
  },
  corner: {
    position: 'absolute',
    width: 28,
    height: 28,
    borderRadius: RADIUS.tile / 2,
    borderColor: colors.primary,
  },
}));
