import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FOIL_KIT, type Kit } from './kits';
import { makeStyles, RADIUS } from './theme';

/** A sticker's height over its width. */
export const TILE_RATIO = 1.25;

interface PrintProps {
  kit: Kit;
  width: number;
  children?: ReactNode;
}

/** The face of a sticker: a kit's colours inside an unprinted margin. A foil catches the light. */
export function Print({ kit, width, children }: PrintProps): ReactElement {
  const styles = useStyles();
  const edge = Math.round(width / 20);
  const stripe = Math.round(width / 9);
  const foil = kit === FOIL_KIT;
  return (
    <View
      style={[
        styles.print,
        {
          width,
          height: Math.round(width * TILE_RATIO),
          borderWidth: edge,
          paddingBottom: foil ? 0 : stripe - edge,
          backgroundColor: kit.fill,
        },
      ]}
    >
      <View
        style={foil ? styles.sheen : [styles.trim, { height: stripe, backgroundColor: kit.trim }]}
      />
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  print: {
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.stickerEdge,
    borderRadius: RADIUS.tile,
    boxShadow: `0 0.5px 0 1px ${colors.stickerCut}`,
    userSelect: 'none',
  },
  trim: { position: 'absolute', left: 0, right: 0, bottom: '5%' },
  sheen: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '33%',
    width: '34%',
    backgroundColor: colors.sheen,
    transform: [{ skewX: '-27deg' }],
  },
}));
