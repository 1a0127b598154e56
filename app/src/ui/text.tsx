import { createContext, use, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorRole } from './palette';
import { DISPLAY_FONT, useColors } from './theme';

const variants = StyleSheet.create({
  display: { fontFamily: DISPLAY_FONT, fontSize: 40, lineHeight: 46 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 21, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
});

/** How far the device's text size may enlarge the text within. Without one, there is no limit. */
export const TextScaleLimit = createContext<number | undefined>(undefined);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: ColorRole;
  center?: boolean;
}

export function Text({
  variant = 'body',
  color = 'ink',
  center,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={use(TextScaleLimit)}
      {...props}
      style={[
        variants[variant],
        { color: colors[color] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
