import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { makeStyles, RADIUS } from './theme';

interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'right' | 'disabled' | 'testID'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The drawing alone, for a row that is itself the control. */
export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, round && styles.round, checked && styles.on]}>
      {checked && <Icon icon={Check} size={18} color="onPrimary" />}
    </View>
  );
}

export function CheckboxRow({ value, onChange, ...props }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      role="checkbox"
      aria-checked={value}
      chevron={false}
      left={<CheckMark checked={value} />}
      onPress={() => onChange(!value)}
    />
  );
}

export function RadioRow({ value, onChange, ...props }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...props}
      role="radio"
      aria-checked={value}
      chevron={false}
      left={<CheckMark round checked={value} />}
      onPress={() => onChange(true)}
    />
  );
}

/** The whole row is the switch, so the target is as wide as the screen. */
export function SwitchRow({ value, onChange, right, ...props }: ToggleRowProps): ReactElement {
  const styles = useStyles();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      chevron={false}
      onPress={() => onChange(!value)}
      right={
        <>
          {right}
          <View style={[styles.track, value && styles.on]}>
            <View style={[styles.thumb, value && styles.thumbOn]} />
          </View>
        </>
      }
    />
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS.tile,
  },
  round: { borderRadius: RADIUS.round },
  on: { borderColor: colors.primary, backgroundColor: colors.primary },
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: RADIUS.round,
    backgroundColor: colors.well,
  },
  thumb: {
    width: 16,
    height: 16,
    marginLeft: 6,
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
  },
  thumbOn: { width: 24, height: 24, marginLeft: 22, backgroundColor: colors.onPrimary },
}));
