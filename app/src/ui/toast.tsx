import { SECOND } from '@sticker-trade/core/limits/durations';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { create } from 'zustand';
import type { Action } from './button';
import { Text } from './text';
import { makeStyles, RADIUS, SPACE, TARGET } from './theme';
import { Touchable } from './touchable';

const SHOWN_MS = 6 * SECOND;

const useToast = create<{ message?: string; action?: Action }>(() => ({}));
let timer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(timer);
  useToast.setState({}, true);
}

/** Shows a short message, in place of the one before, above the footer and the tabs. */
export function toast(message: string, action?: Action): void {
  clearTimeout(timer);
  timer = setTimeout(hideToast, SHOWN_MS);
  useToast.setState({ message, action });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Where toasts appear: the foot of the screen in front, or of the sheet that covers it. */
export function ToastOutlet({ bottom = 0 }: { bottom?: number }): ReactElement {
  const styles = useStyles();
  const { message, action } = useToast();
  return (
    <View role="status" style={[styles.outlet, { bottom }]}>
      {message !== undefined && (
        <View style={styles.toast}>
          <View style={styles.message}>
            <Text variant="small" color="onInverse">
              {message}
            </Text>
          </View>
          {action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                hideToast();
                action.onPress();
              }}
            >
              <Text variant="label" color="inverseAction">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  outlet: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: SPACE.md,
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverse,
  },
  message: { flex: 1, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  action: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: SPACE.lg },
}));
