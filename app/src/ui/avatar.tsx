import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { DISPLAY_FONT, useColors } from './theme';
import { TONES } from './tones';

const KITS = [TONES.primary, TONES.spare, TONES.gold];

/** A person's initials, in a colour that their name always gives. */
export function Avatar({ name, size = 44 }: { name: string; size?: number }): ReactElement {
  const colors = useColors();
  const initials = name
    .split(/\s+/)
    .flatMap((word) => /^\p{L}/u.exec(word) ?? [])
    .slice(0, 2)
    .join('');
  const sum = Array.from(name).reduce((total, letter) => total + letter.charCodeAt(0), 0);
  const { fill, ink } = KITS[sum % KITS.length] ?? TONES.primary;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[fill],
      }}
    >
      <Text
        color={ink}
        allowFontScaling={false}
        style={{ fontFamily: DISPLAY_FONT, fontSize: size * 0.45, lineHeight: size * 0.6 }}
      >
        {initials.toUpperCase() || '?'}
      </Text>
    </View>
  );
}
