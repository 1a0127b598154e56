import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';

export interface RangeInputProps {
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  color: string;
  trackColor: string;
  onChange: (value: number) => void;
}

export function RangeInput({
  label,
  valueText,
  value,
  min,
  max,
  color,
  trackColor,
  onChange,
}: RangeInputProps): ReactElement {
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={1}
      tapToSeek
      thumbTintColor={color}
      minimumTrackTintColor={color}
      maximumTrackTintColor={trackColor}
      onValueChange={onChange}
      style={{ flex: 1, height: 48 }}
    />
  );
}
