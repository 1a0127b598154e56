import type { ReactElement } from 'react';
import { View } from 'react-native';
import { houseKit } from './kits';
import { Print, TILE_RATIO } from './print';
import { Text } from './text';
import { DISPLAY_FONT } from './theme';

/** A person as a sticker of that height: their initials, in a kit that their name always gives. */
export function Avatar({ name, size = 48 }: { name: string; size?: number }): ReactElement {
  const initials = name
    .split(/\s+/)
    .flatMap((word) => /^\p{L}/u.exec(word) ?? [])
    .slice(0, 2)
    .join('');
  const kit = houseKit(name);
  const lettering = { fontFamily: DISPLAY_FONT, fontSize: size * 0.42, lineHeight: size * 0.56 };
  return (
    <View aria-hidden>
      <Print kit={kit} width={Math.round(size / TILE_RATIO)}>
        <Text allowFontScaling={false} style={[lettering, { color: kit.ink }]}>
          {initials.toUpperCase() || '?'}
        </Text>
      </Print>
    </View>
  );
}
