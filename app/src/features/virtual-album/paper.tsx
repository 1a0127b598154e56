import { teamByCode } from '@sticker-trade/core/catalogs/teams';
import type { Size } from '@sticker-trade/core/photos/photo';
import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { sectionKit } from '@/ui/kits';
import { useColors } from '@/ui/theme';

interface PaperProps {
  size: Size;
  left: boolean;
  sectionCode?: string;
  children?: ReactNode;
}

/** A page printed in its team's colours, with the centre circle and the shadow of the spine. */
export function Paper({ size, left, sectionCode = '', children }: PaperProps): ReactElement {
  const colors = useColors();
  const gutter = `gutter${useId().replace(/\W/g, '')}`;
  const [main, second] = teamByCode(sectionCode)?.colours ?? [
    sectionKit(sectionCode).fill,
    colors.gold,
  ];
  return (
    <View style={[size, { backgroundColor: colors.card }]}>
      <Svg
        aria-hidden
        viewBox="0 0 100 150"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gutter}>
            <Stop offset={0} stopColor={colors.black} stopOpacity={0.34} />
            <Stop offset={0.25} stopColor={colors.black} stopOpacity={0.1} />
            <Stop offset={1} stopColor={colors.black} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <G transform={left ? 'translate(100 0) scale(-1 1)' : undefined}>
          <Rect width={100} height={150} fill={main} opacity={0.1} />
          <Circle cy={78} r={44} fill="none" stroke={main} strokeWidth={9} opacity={0.08} />
          <Path d="M0 0H100V11Q50 3 0 6Z" fill={second} />
          <Path d="M0 0H100V8Q50 1 0 4.5Z" fill={main} />
          <Path d="M0 150V141Q40 141 78 150Z" fill={second} />
          <Path d="M0 150V143.5Q34 143.5 66 150Z" fill={main} />
          <Rect width={11} height={150} fill={`url(#${gutter})`} />
        </G>
      </Svg>
      {children}
    </View>
  );
}
