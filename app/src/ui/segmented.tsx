import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { makeStyles, RADIUS, SPACE, TARGET } from './theme';
import { Touchable } from './touchable';

interface SegmentedProps<Value> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string; count?: number }[];
  onChange: (value: Value) => void;
}

/** One choice among a few. With large text the choices wrap instead of being cut. */
export function Segmented<Value extends string | number>({
  label,
  value,
  options,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'onPrimary' : 'quiet';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles.chosen]}
          >
            <Text variant="label" color={ink} center>
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text variant="caption" color={ink}>
                {option.count}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.card,
    backgroundColor: colors.well,
  },
  option: {
    flexGrow: 1,
    minHeight: TARGET,
    minWidth: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  chosen: { backgroundColor: colors.primary },
}));
