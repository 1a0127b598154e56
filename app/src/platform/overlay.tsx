import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useBackButton } from './system-back';

export interface OverlayProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * Covers the app while mounted. It is a portal, not a native modal, because iOS presents neither a
 * second modal nor the photo picker while the first is closing.
 */
export function Overlay({ onDismiss, children }: OverlayProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(onDismiss);

  return (
    <Portal>
      <View aria-modal onAccessibilityEscape={onDismiss} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </Portal>
  );
}
