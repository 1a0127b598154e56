import type { ReactElement } from 'react';
import { View } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { makeStyles, RADIUS, SPACE, TARGET } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Given, the chip is a checkbox; left out, a button. */
  selected?: boolean;
  icon?: Glyph;
  right?: ReactElement | false;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected, icon, right, disabled }: ChipProps): ReactElement {
  const styles = useStyles();
  const ink = selected ? 'onPrimarySoft' : 'ink';
  const glyph = selected ? Check : icon;
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {glyph && <Icon icon={glyph} size={16} color={ink} />}
        <Text variant="label" color={ink} style={{ flexShrink: 1 }}>
          {label}
        </Text>
        {right}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
