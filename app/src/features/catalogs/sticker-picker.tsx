import type { Catalog, Sticker } from '@sticker-trade/core/catalogs/catalog';
import { groupBySection } from '@sticker-trade/core/inventory/sections';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Flag } from '@/ui/flag';
import { Row } from '@/ui/layout';
import { StickerTile } from '@/ui/sticker-tile';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { StickerGrid } from './sticker-grid';
import { captionOf, useCatalogNames } from './use-names';

const NOTE_HEIGHT = 18;
const NOTE_MAX_SCALE = 1.3;

interface StickerPickerProps {
  catalog: Catalog;
  /** In any order: they are shown in the album's. */
  stickers: readonly Sticker[];
  selected: ReadonlySet<string>;
  /** Left out, the tiles cannot be tapped. */
  onToggle?: (stickerId: string) => void;
  /** One short word under a tile, such as "Promised". */
  noteOf?: (sticker: Sticker) => string | undefined;
  /** A reserved sticker shows a lock, and can be unticked but not ticked. */
  reserved?: ReadonlySet<string>;
  header?: ReactNode;
  empty?: ReactElement;
}

/** Stickers to tick, under their teams. It scrolls itself: use it in a `Screen` with no scroll. */
export function StickerPicker({
  catalog,
  stickers,
  selected,
  onToggle,
  noteOf,
  reserved,
  header,
  empty,
}: StickerPickerProps): ReactElement {
  const { sectionName, stickerLabel } = useCatalogNames();
  const scale = Math.min(useWindowDimensions().fontScale, NOTE_MAX_SCALE);
  const groups = useMemo(() => groupBySection(catalog, stickers), [catalog, stickers]);
  const hasNotes = noteOf !== undefined && stickers.some((sticker) => noteOf(sticker));

  return (
    <StickerGrid
      packsSparse
      groups={groups}
      header={header ? <View style={styles.header}>{header}</View> : null}
      empty={empty}
      noteHeight={hasNotes ? Math.ceil(NOTE_HEIGHT * scale) : 0}
      renderHeading={(group) => (
        <Row style={styles.heading}>
          <Flag code={group.section.code} />
          <Text
            variant="heading"
            role="heading"
            aria-level={2}
            numberOfLines={1}
            style={styles.name}
          >
            {sectionName(group.section)}
          </Text>
          <Text variant="heading" color="quiet">
            {onToggle
              ? `${group.stickers.filter(({ id }) => selected.has(id)).length}/${group.stickers.length}`
              : group.stickers.length}
          </Text>
        </Row>
      )}
      renderTile={(sticker, width) => {
        const ticked = selected.has(sticker.id);
        const held = reserved?.has(sticker.id);
        const note = noteOf?.(sticker);
        return (
          <View style={{ width }}>
            <StickerTile
              sticker={sticker}
              copies={ticked ? 1 : 0}
              caption={captionOf(sticker)}
              label={[stickerLabel(sticker), note].filter(Boolean).join(', ')}
              width={width}
              selected={onToggle && ticked}
              reserved={held}
              disabled={held && !ticked}
              onPress={onToggle && (() => onToggle(sticker.id))}
            />
            {note ? (
              <Text
                aria-hidden
                variant="caption"
                color="quiet"
                center
                numberOfLines={1}
                maxFontSizeMultiplier={NOTE_MAX_SCALE}
                style={styles.note}
              >
                {note}
              </Text>
            ) : null}
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, padding: SPACE.lg, paddingBottom: SPACE.md },
  heading: { paddingRight: SPACE.md },
  name: { flex: 1 },
  note: { marginTop: 2, marginHorizontal: -SPACE.xs },
});
