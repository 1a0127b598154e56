import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorRole } from './palette';
import { RADIUS, useColors } from './theme';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  color?: ColorRole;
  track?: ColorRole;
  height?: number;
}

export function ProgressBar({
  label,
  value,
  max,
  color = 'primary',
  track = 'well',
  height = 8,
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const share = max > 0 ? Math.min(1, value / max) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={{
        height,
        borderRadius: RADIUS.round,
        overflow: 'hidden',
        backgroundColor: colors[track],
      }}
    >
      <View
        style={{
          height,
          width: `${share * 100}%`,
          borderRadius: RADIUS.round,
          backgroundColor: colors[color],
        }}
      />
    </View>
  );
}
