import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { FOIL_KIT, PLAIN_KIT } from './kits';
import { Print } from './print';
import { makeStyles, RADIUS } from './theme';

/** A sticker between two empty slots, on the centre circle of a pitch. */
export function Emblem({ icon, gold }: { icon: Glyph; gold?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.pitch}>
      <View style={styles.halfway} />
      <View style={styles.circle} />
      <View style={[styles.slot, styles.left]} />
      <View style={[styles.slot, styles.right]} />
      <Print kit={gold ? FOIL_KIT : PLAIN_KIT} width={68}>
        <Icon icon={icon} size={30} color={gold ? 'onGold' : 'onTile'} />
      </Print>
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
  slot: {
    position: 'absolute',
    width: 64,
    height: 80,
    borderRadius: RADIUS.tile,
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
}));
