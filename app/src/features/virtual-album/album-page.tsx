import type { Catalog, Sticker } from '@sticker-trade/core/catalogs/catalog';
import { teamByCode, TEAMS } from '@sticker-trade/core/catalogs/teams';
import type { Collection } from '@sticker-trade/core/inventory/copies';
import { progressOf } from '@sticker-trade/core/inventory/progress';
import type { Size } from '@sticker-trade/core/photos/photo';
import type { BookPage, Gap } from '@sticker-trade/core/virtual-album/book';
import Shield from 'lucide-react-native/icons/shield';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { AlbumCover } from '@/features/inventory/album-cover';
import { Flag } from '@/ui/flag';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text, type TextProps } from '@/ui/text';
import { DISPLAY_FONT, SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { Paper } from './paper';
import { Slot } from './slot';

interface Contents {
  catalog: Catalog;
  collection: Collection;
  /** Photo addresses by sticker id. */
  photos: ReadonlyMap<string, string>;
}

interface PageProps extends Contents {
  size: Size;
  left: boolean;
}

/** Lettering that belongs to the drawing of the page, and so scales with it. */
function Print({ points, style, ...props }: TextProps & { points: number }): ReactElement {
  const type = { fontFamily: DISPLAY_FONT, fontSize: points, lineHeight: points * 1.2 };
  return <Text allowFontScaling={false} {...props} style={[type, style]} />;
}

export function InsideCover({ catalog, collection, size, left }: PageProps): ReactElement {
  const { t } = useTranslation('virtualAlbum');
  const { owned, total, percent } = progressOf(catalog.stickers, collection);
  const unit = size.width / 100;
  return (
    <Paper size={size} left={left}>
      <View style={[styles.centred, StyleSheet.absoluteFill, { padding: 10 * unit }]}>
        <AlbumCover catalogId={catalog.id} faded={false} />
        <Print points={11 * unit} center numberOfLines={2} style={{ marginTop: 4 * unit }}>
          {useCatalogNames().catalogName(catalog)}
        </Print>
        <Print points={22 * unit} color="primary">{`${percent}%`}</Print>
        <Print points={6 * unit} color="quiet">
          {t('stuck', { owned, total })}
        </Print>
      </View>
    </Paper>
  );
}

/** A turn draws again only the pages that open and close. */
export const AlbumPage = memo(function AlbumPage({
  page,
  size,
  left,
  catalog,
  collection,
  photos,
  onOpen,
}: PageProps & { page: BookPage; onOpen?: (sticker: Sticker) => void }): ReactElement {
  const { t } = useTranslation('virtualAlbum');
  const { sectionName, stickerLabel } = useCatalogNames();
  const { sectionCode, rows, columns, gap } = page;
  const section = catalog.sections.find(({ code }) => code === sectionCode);
  const inSection = catalog.stickers.filter((sticker) => sticker.sectionCode === sectionCode);
  const { owned, total } = progressOf(inSection, collection);
  const team = teamByCode(sectionCode);

  const unit = size.width / 100;
  const edge = (left ? 4 : 7) * unit;
  const pitch = { x: (91 * unit) / columns, y: (111 * unit) / rows };
  const height = Math.min(pitch.y - 3 * unit, (pitch.x - 2 * unit) * 1.4);
  const cell = ({ row, column, span }: Gap): Size & ViewStyle => ({
    position: 'absolute',
    left: edge + (column - 1) * pitch.x,
    top: 27 * unit + (row - 1) * pitch.y + (pitch.y - height) / 2,
    width: span * pitch.x - 2 * unit,
    height,
  });

  return (
    <Paper size={size} left={left} sectionCode={sectionCode}>
      <View style={[styles.heading, { top: 13 * unit, left: edge, width: 89 * unit }]}>
        <Print
          points={10 * unit}
          role="heading"
          aria-level={2}
          numberOfLines={1}
          style={styles.name}
        >
          {section && sectionName(section)}
        </Print>
        {owned === total && <Icon icon={Star} size={6 * unit} color="ink" fill="gold" />}
        <Print points={7 * unit} color="quiet">{`${owned}/${total}`}</Print>
      </View>
      {gap && !team && (
        <View style={[cell(gap), styles.centred]}>
          <Icon icon={Shield} size={0.7 * height} color="ink" fill="gold" />
        </View>
      )}
      {gap && team && (
        <View style={[cell(gap), styles.centred]}>
          {gap.span > 1 ? (
            <Flag code={team.code} width={30 * unit} />
          ) : (
            <>
              <Print points={5 * unit}>{t('group', { group: team.group })}</Print>
              {TEAMS.filter(({ group }) => group === team.group).map(({ code }) => (
                <Row key={code} gap="xs" style={{ width: 15 * unit }}>
                  <Flag code={code} width={5 * unit} />
                  <Print points={4.2 * unit} color="quiet">
                    {code}
                  </Print>
                </Row>
              ))}
            </>
          )}
        </View>
      )}
      {page.stickers.map((sticker) => {
        const copies = collection.get(sticker.id) ?? 0;
        const url = photos.get(sticker.id);
        const box = cell(sticker);
        const label = [stickerLabel(sticker, copies), copies > 0 && url && t('withPhoto')];
        return (
          <Touchable
            key={sticker.id}
            aria-label={label.filter(Boolean).join(', ')}
            tabIndex={onOpen ? 0 : -1}
            style={box}
            onPress={() => onOpen?.(sticker)}
          >
            <Slot
              sticker={sticker}
              owned={copies > 0}
              url={url}
              size={{ width: box.width, height }}
            />
          </Touchable>
        );
      })}
      <Print
        points={4.5 * unit}
        color="quiet"
        style={{ position: 'absolute', bottom: 3 * unit, [left ? 'left' : 'right']: 5 * unit }}
      >
        {page.number}
      </Print>
    </Paper>
  );
});

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  heading: { position: 'absolute', flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  name: { flex: 1, textTransform: 'uppercase' },
});
