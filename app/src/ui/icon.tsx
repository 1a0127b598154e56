import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from './palette';
import { useColors } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  color?: ColorRole;
  fill?: ColorRole;
  /** Only for an icon that says something the text beside it does not. */
  label?: string;
}

export function Icon({
  icon: Drawing,
  size = 22,
  color = 'ink',
  fill,
  label,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <Drawing size={size} color={colors[color]} fill={fill ? colors[fill] : 'none'} />
    </View>
  );
}
