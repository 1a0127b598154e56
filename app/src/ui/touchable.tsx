import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESS_ON_SPACE } from '@/platform/page';
import { DISABLED, PRESSED } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be tapped: a button unless told otherwise, which shows that it is pressed. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...PRESS_ON_SPACE}
      {...props}
      style={({ pressed }) => [style, pressed && PRESSED, props.disabled && DISABLED]}
    />
  );
}
