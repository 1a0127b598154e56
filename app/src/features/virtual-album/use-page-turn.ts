import { useEffect, useRef, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Easing,
  type GestureResponderEvent,
  type ViewProps,
} from 'react-native';

const TURN_MS = 520;
const SLOP = 10;
/** The share of a page's width that a swipe must cover to turn it. */
const TURNING_SHARE = 0.15;

interface Reading {
  /** The place in the book at which it lies open. */
  place: number;
  /** How many places one turn moves: 2 when both facing pages are in view. */
  step: number;
  last: number;
  pageWidth: number;
  onTurn: (place: number) => void;
}

interface PageTurn {
  /** The place as a continuous value, which follows the finger and then settles. */
  position: Animated.Value;
  handlers: ViewProps;
  /** A browser ends a swipe with a click on whatever lies under the mouse. */
  justSwiped: () => boolean;
}

async function glide(position: Animated.Value, toValue: number): Promise<void> {
  Animated.timing(position, {
    toValue,
    duration: (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : TURN_MS,
    easing: Easing.out(Easing.quad),
    useNativeDriver: false,
  }).start();
}

export function usePageTurn({ place, step, last, pageWidth, onTurn }: Reading): PageTurn {
  const [position] = useState(() => new Animated.Value(place));
  const touch = useRef({ x: 0, swiping: false });
  const shown = useRef(place);

  useEffect(() => {
    // A jump turns one leaf, the last, since only the pages near the open one are drawn.
    const jump = place - shown.current;
    if (Math.abs(jump) > step) position.setValue(place - Math.sign(jump) * step);
    shown.current = place;
    void glide(position, place);
  }, [place, step, position]);

  const pulled = ({ nativeEvent }: GestureResponderEvent): number =>
    Math.max(-1, Math.min(1, (touch.current.x - nativeEvent.pageX) / pageWidth));
  const within = (wanted: number): number => Math.max(0, Math.min(last, wanted));

  return {
    position,
    justSwiped: () => touch.current.swiping,
    handlers: {
      onStartShouldSetResponderCapture: ({ nativeEvent }) => {
        touch.current = { x: nativeEvent.pageX, swiping: false };
        return false;
      },
      onMoveShouldSetResponderCapture: ({ nativeEvent }) =>
        Math.abs(nativeEvent.pageX - touch.current.x) > SLOP,
      onResponderGrant: () => void (touch.current.swiping = true),
      onResponderTerminationRequest: () => false,
      onResponderMove: (event) => position.setValue(within(place + step * pulled(event))),
      onResponderTerminate: () => void glide(position, place),
      onResponderRelease: (event) => {
        const share = pulled(event);
        const next = within(
          place + (Math.abs(share) > TURNING_SHARE ? Math.sign(share) * step : 0),
        );
        if (next === place) void glide(position, place);
        else onTurn(next);
        setTimeout(() => (touch.current.swiping = false));
      },
    },
  };
}
