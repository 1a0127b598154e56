import { sparesOf } from '@sticker-trade/core/inventory/copies';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View, type PressableProps } from 'react-native';
import { PRESS_ON_SPACE } from '@/platform/page';
import { Icon } from './icon';
import { FOIL_KIT, sectionKit } from './kits';
import { Print, TILE_RATIO } from './print';
import { DISABLED, DISPLAY_FONT, makeStyles, RADIUS } from './theme';

const LARGE = 76;

interface StickerTileProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The number `MEX 12` is drawn as a small `MEX` over a large `12`, in its section's kit. */
  sticker: { number: string; sectionCode?: string; foil?: boolean };
  /** 0 draws an empty slot, 1 a sticker, and more a pile with its count of spares. */
  copies: number;
  /** What a screen reader says: the code, the player and the state. */
  label?: string;
  /** A line under the number, such as the player's surname. */
  caption?: string;
  /** Given, the tile is a checkbox. */
  selected?: boolean;
  reserved?: boolean;
  width?: number;
}

/** Built from bare views and cached styles, because an album shows hundreds at once. */
export const StickerTile = memo(function StickerTile({
  sticker: { number, sectionCode, foil },
  copies,
  label = number,
  caption,
  selected,
  reserved,
  width = 56,
  ...props
}: StickerTileProps): ReactElement {
  const styles = useStyles();
  const [, prefix, figure = number] = /^(\D+?)[\s-]*(\d.*)$/.exec(number) ?? [];
  const spares = sparesOf(copies);
  const size = { width, height: Math.round(width * TILE_RATIO) };
  const kit = foil ? FOIL_KIT : sectionKit(sectionCode ?? prefix ?? '');
  const ink = copies > 0 ? { color: kit.ink } : foil ? styles.onFoilSlot : styles.onSlot;
  const fontSize = Math.round(width * (figure.length > 3 ? 0.3 : caption ? 0.38 : 0.44));

  const words = (
    <>
      {prefix ? (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.prefix, width >= LARGE && styles.largePrefix, ink]}
        >
          {prefix}
        </Text>
      ) : null}
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.figure, ink, { fontSize, lineHeight: Math.round(fontSize * 1.15) }]}
      >
        {figure}
      </Text>
      {caption ? (
        <Text allowFontScaling={false} numberOfLines={1} style={[styles.caption, ink]}>
          {caption}
        </Text>
      ) : null}
    </>
  );
  const face = (
    <>
      {spares > 0 && <View style={styles.behind} />}
      {copies > 0 ? (
        <Print kit={kit} width={width}>
          {words}
        </Print>
      ) : (
        <View style={[styles.slot, foil && styles.foilSlot]}>{words}</View>
      )}
      {spares > 0 && <Text maxFontSizeMultiplier={1.2} style={styles.spares}>{`+${spares}`}</Text>}
      {selected && (
        <View style={[styles.mark, styles.tick]}>
          <Icon icon={Check} size={14} color="onInverse" />
        </View>
      )}
      {reserved && (
        <View style={[styles.mark, styles.lock]}>
          <Icon icon={Lock} size={12} color="onInverse" />
        </View>
      )}
    </>
  );

  if (!props.onPress)
    return (
      <View accessible role="img" aria-label={label} testID={props.testID} style={size}>
        {face}
      </View>
    );
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      {...PRESS_ON_SPACE}
      aria-checked={selected}
      aria-label={label}
      {...props}
      style={({ pressed }) => [size, pressed && styles.pressed, props.disabled && DISABLED]}
    >
      {face}
    </Pressable>
  );
});

const useStyles = makeStyles((colors) => ({
  slot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADIUS.tile,
    userSelect: 'none',
  },
  foilSlot: { borderColor: colors.goldInk },
  pressed: { transform: [{ scale: 0.92 }, { rotate: '-2deg' }] },
  behind: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colors.stickerCut,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.stickerBack,
    transform: [{ rotate: '7deg' }],
  },
  prefix: { fontFamily: DISPLAY_FONT, fontSize: 12, lineHeight: 14, letterSpacing: 0.5 },
  largePrefix: { fontSize: 16, lineHeight: 18 },
  figure: { fontFamily: DISPLAY_FONT },
  caption: { maxWidth: '84%', fontSize: 10, lineHeight: 12 },
  onSlot: { color: colors.quiet },
  onFoilSlot: { color: colors.goldInk },
  spares: {
    position: 'absolute',
    top: -6,
    right: -6,
    paddingHorizontal: 5,
    borderWidth: 1.5,
    borderColor: colors.card,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    fontFamily: DISPLAY_FONT,
    fontSize: 14,
    lineHeight: 18,
    color: colors.onSpare,
    backgroundColor: colors.spare,
  },
  mark: {
    position: 'absolute',
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.inverse,
  },
  tick: { top: -5, left: -5 },
  lock: { bottom: -4, right: -4 },
}));
