import Shield from 'lucide-react-native/icons/shield';
import Shirt from 'lucide-react-native/icons/shirt';
import Star from 'lucide-react-native/icons/star';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Icon } from '@/ui/icon';
import { HOUSE_KITS, houseKit } from '@/ui/kits';
import { RADIUS, useColors } from '@/ui/theme';

const SIZE = { width: 84, height: 112 };

const COVERS = new Map([
  ['national-teams', { icon: Trophy, kit: HOUSE_KITS.crimson }],
  ['liga-mx', { icon: Shield, kit: HOUSE_KITS.green }],
  ['champions-league', { icon: Star, kit: HOUSE_KITS.navy }],
]);

/** The album as a closed book. The designs are our own. */
export function AlbumCover({
  catalogId,
  faded,
}: {
  catalogId: string;
  faded: boolean;
}): ReactElement {
  const { black, gold } = useColors();
  const { icon, kit } = COVERS.get(catalogId) ?? { icon: Shirt, kit: houseKit(catalogId) };
  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: kit.fill }, faded && styles.faded]}>
      <Svg {...SIZE} style={StyleSheet.absoluteFill}>
        <Circle
          cx={46}
          cy={46}
          r={39}
          fill="none"
          stroke={kit.trim}
          strokeWidth={10}
          opacity={0.14}
        />
        <Circle cx={46} cy={46} r={27} fill="none" stroke={kit.trim} strokeWidth={1.5} />
        <Path d="M0 100L84 82V90L0 108Z" fill={gold} />
        <Path d="M0 108L84 90V112H0Z" fill={kit.trim} />
        <Rect width={8} height={112} fill={black} opacity={0.3} />
      </Svg>
      <Icon icon={icon} size={32} color="gold" fill="gold" />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...SIZE,
    overflow: 'hidden',
    paddingTop: 30,
    paddingLeft: 30,
    borderRadius: RADIUS.tile,
    borderTopLeftRadius: 2,
    borderBottomLeftRadius: 2,
  },
  faded: { opacity: 0.5 },
});
