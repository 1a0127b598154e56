import type { Sticker } from '@sticker-trade/core/catalogs/catalog';
import type { SectionGroup } from '@sticker-trade/core/inventory/sections';
import {
  Fragment,
  memo,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { FlatList, Keyboard, useWindowDimensions, View } from 'react-native';
import { arrowKeyProps } from '@/platform/arrow-keys';
import { pageColor } from '@/ui/kits';
import { TextScaleLimit } from '@/ui/text';
import { makeStyles, PINNED_TEXT_SCALE, SPACE, useColors } from '@/ui/theme';
import { GRID_GAP, GRID_MARGIN, layOutGrid, type GridLine } from './grid-layout';

/** Room under the last row, so that a toast never hides it for good. */
const TOAST_ROOM = 72;

export interface StickerGridHandle {
  jumpTo: (sectionCode: string) => void;
}

interface Renderers {
  renderTile: (sticker: Sticker, width: number) => ReactNode;
  renderHeading: (group: SectionGroup) => ReactNode;
}

interface StickerGridProps extends Renderers {
  groups: readonly SectionGroup[];
  /** The grid starts afresh from its top when this changes, so only one window is drawn at once. */
  view?: string;
  /** Scrolls away with the tiles. */
  header?: ReactNode;
  empty?: ReactElement;
  /** Room under each tile for a line of text. */
  noteHeight?: number;
  /** Drops the headings and fills the rows when the sections have only a few tiles each. */
  packsSparse?: boolean;
  ref?: Ref<StickerGridHandle>;
}

/** Tiles under sticky section headings. Only the rows near the window are drawn. */
export function StickerGrid({
  groups,
  view,
  renderTile,
  renderHeading,
  header,
  empty,
  noteHeight = 0,
  packsSparse = false,
  ref,
}: StickerGridProps): ReactElement {
  const styles = useStyles();
  const window = useWindowDimensions();
  const list = useRef<FlatList<GridLine>>(null);
  const [width, setWidth] = useState(window.width);
  const [headerHeight, setHeaderHeight] = useState(0);
  const { lines, tileWidth } = useMemo(
    () => layOutGrid(groups, { width, fontScale: window.fontScale, noteHeight, packsSparse }),
    [groups, width, window.fontScale, noteHeight, packsSparse],
  );
  // The list counts its header as the first line.
  const headings = useMemo(
    () => lines.flatMap((line, index) => (line.stickers ? [] : index + 1)),
    [lines],
  );

  useImperativeHandle(ref, () => ({
    jumpTo: (code) => {
      const line = lines.find(({ group }) => group?.section.code === code);
      if (!line) return;
      list.current?.scrollToOffset({ offset: headerHeight + line.offset, animated: false });
    },
  }));

  const renderItem = useCallback(
    ({ item }: { item: GridLine }) => (
      <Line {...{ line: item, tileWidth, renderTile, renderHeading }} />
    ),
    [tileWidth, renderTile, renderHeading],
  );

  return (
    <View
      {...arrowKeyProps}
      style={styles.fill}
      // A screen that lies under another is measured as empty.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <FlatList
        key={view}
        ref={list}
        testID="sticker-grid"
        data={lines}
        renderItem={renderItem}
        getItemLayout={(_, index) => ({
          index,
          length: lines[index]?.length ?? 0,
          offset: headerHeight + (lines[index]?.offset ?? 0),
        })}
        stickyHeaderIndices={headings}
        initialNumToRender={Math.ceil(window.height / 100)}
        maxToRenderPerBatch={6}
        windowSize={5}
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        // In a browser `keyboardDismissMode` acts on any scroll, even the one that typing causes.
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={styles.content}
        ListEmptyComponent={empty}
        ListHeaderComponent={
          <View onLayout={({ nativeEvent: { layout } }) => setHeaderHeight(layout.height)}>
            {header}
          </View>
        }
      />
    </View>
  );
}

const Line = memo(function Line({
  line: { group, stickers, length },
  tileWidth,
  renderTile,
  renderHeading,
}: Renderers & { line: GridLine; tileWidth: number }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const backgroundColor = group && pageColor(group.section.code, colors);
  return (
    <View style={[stickers ? styles.row : styles.heading, { height: length, backgroundColor }]}>
      {stickers?.map((sticker) => (
        <Fragment key={sticker.id}>{renderTile(sticker, tileWidth)}</Fragment>
      )) ??
        (group && (
          <TextScaleLimit value={PINNED_TEXT_SCALE}>{renderHeading(group)}</TextScaleLimit>
        ))}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: TOAST_ROOM },
  heading: {
    justifyContent: 'center',
    paddingLeft: GRID_MARGIN,
    paddingRight: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  row: {
    flexDirection: 'row',
    gap: GRID_GAP,
    paddingTop: GRID_GAP / 2,
    paddingHorizontal: GRID_MARGIN,
  },
}));
