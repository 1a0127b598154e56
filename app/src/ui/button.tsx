import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import type { ColorRole } from './palette';
import { Text } from './text';
import { RADIUS, SPACE, TARGET, useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const KINDS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'primarySoft', ink: 'onPrimarySoft' },
  outline: { edge: 'outline', ink: 'ink' },
  text: { ink: 'primary' },
  danger: { fill: 'error', ink: 'onError' },
  dangerText: { ink: 'error' },
  gold: { fill: 'gold', ink: 'onGold' },
  band: { fill: 'onBand', ink: 'band' },
} as const;

export type ButtonKind = keyof typeof KINDS;

/** Something that a person can do, as the components that draw their own button take it. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: Glyph;
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: ButtonKind;
  icon?: Glyph;
  /** Shows a spinner and ignores taps. */
  loading?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  loading = false,
  compact,
  style,
  onPress,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, edge, ink }: { fill?: ColorRole; edge?: ColorRole; ink: ColorRole } = KINDS[kind];
  return (
    <Touchable
      aria-busy={loading}
      {...props}
      onPress={loading ? undefined : onPress}
      style={[
        styles.button,
        compact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        edge && { borderWidth: 1, borderColor: colors[edge] },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} size={20} color={ink} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  compact: { paddingHorizontal: SPACE.md },
  label: { flexShrink: 1 },
});
