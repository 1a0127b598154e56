import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from './badges';
import { Icon, type Glyph } from './icon';
import type { ColorRole } from './palette';
import { RADIUS, TARGET, useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: Glyph;
  label: string;
  color?: ColorRole;
  fill?: ColorRole;
  badge?: number;
}

export function IconButton({
  icon,
  label,
  color = 'ink',
  fill,
  badge = 0,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
    >
      <Icon icon={icon} size={24} color={color} />
      {badge > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badge} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
  badge: { position: 'absolute', top: 2, right: 2 },
});
