import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { makeStyles, RADIUS } from './theme';

/** A sticker between two empty slots, on the centre circle of a pitch. */
export function Emblem({ icon, gold }: { icon: Glyph; gold?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.pitch}>
      <View style={styles.halfway} />
      <View style={styles.circle} />
      <View style={[styles.tile, styles.slot, styles.left]} />
      <View style={[styles.tile, styles.slot, styles.right]} />
      <View style={[styles.tile, styles.sticker, gold && styles.foil]}>
        <View style={[styles.line, gold && styles.foilLine]}>
          <Icon icon={icon} size={30} color={gold ? 'onGold' : 'onTile'} />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pitch: { width: 240, height: 132, alignItems: 'center', justifyContent: 'center' },
  halfway: { position: 'absolute', width: 240, height: 2, backgroundColor: colors.hairline },
  circle: {
    position: 'absolute',
    width: 132,
    height: 132,
    borderWidth: 2,
    borderRadius: RADIUS.round,
    borderColor: colors.hairline,
  },
  tile: { position: 'absolute', width: 64, height: 80, borderRadius: RADIUS.tile },
  slot: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.paper,
  },
  left: {
    transform: [{ translateX: -46 }, { translateY: 6 }, { rotate: '-12deg' }, { scale: 0.85 }],
  },
  right: {
    transform: [{ translateX: 46 }, { translateY: 6 }, { rotate: '12deg' }, { scale: 0.85 }],
  },
  sticker: { padding: 4, backgroundColor: colors.tile },
  foil: { backgroundColor: colors.gold },
  line: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 4,
    borderColor: colors.tileLine,
  },
  foilLine: { borderColor: colors.goldLine },
}));
