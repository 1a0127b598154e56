import type { Size } from '@sticker-trade/core/photos/photo';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { makeStyles, RADIUS } from '@/ui/theme';
import { usePageTurn } from './use-page-turn';

const PAGE_RATIO = 1.5;
const COVER = 10;
const MARGIN = 22;
const SHEETS = [6, 4, 2];

interface BookProps {
  /** The room it has. */
  stage: Size;
  places: number;
  place: number;
  /** 2 shows both facing pages. 1 shows one, and pans across the spine to the other. */
  step: number;
  onTurn: (place: number) => void;
  renderPage: (place: number, size: Size, open: boolean, justSwiped: () => boolean) => ReactNode;
}

/** An open book whose leaves turn about the spine. Even places lie on the left. */
export function Book({ stage, places, place, step, onTurn, renderPage }: BookProps): ReactElement {
  const styles = useStyles();
  const across = (stage.width - 2 * MARGIN) / step;
  const width = Math.floor(Math.min(across, (stage.height - 2 * MARGIN) / PAGE_RATIO));
  const size = useMemo(() => ({ width, height: Math.round(width * PAGE_RATIO) }), [width]);
  const turn = usePageTurn({ place, step, last: places - step, pageWidth: width, onTurn });

  const first = place - (place % 2) - 2;
  const near = Array.from({ length: 6 }, (_, index) => first + index);
  const translateX = turn.position.interpolate({
    inputRange: near,
    outputRange: near.map((at) => (step === 2 ? 0 : (at % 2 === 0 ? width : -width) / 2)),
    extrapolate: 'clamp',
  });

  function leaf(at: number): ReactElement {
    const left = at % 2 === 0;
    // A leaf's front rises during the first half of its turn, and its back falls during the second.
    const flat = left ? at : at + 1 - step;
    const upright = flat + ((left ? -1 : 1) * step) / 2;
    const lifted = turn.position.interpolate({
      inputRange: left ? [upright, flat] : [flat, upright],
      outputRange: left ? [1, 0] : [0, 1],
      extrapolate: 'clamp',
    });
    const angles = ['0deg', left ? '90deg' : '-90deg'];
    const toSpine = (left ? width : -width) / 2;
    const open = at >= place && at < place + step;
    return (
      <Animated.View
        key={at}
        aria-hidden={!open}
        style={{
          ...size,
          position: 'absolute',
          left: left ? 0 : width,
          zIndex: left ? at + 1 : places - at,
          pointerEvents: open ? 'auto' : 'none',
          opacity: lifted.interpolate({ inputRange: [0, 0.999, 1], outputRange: [1, 1, 0] }),
          transform: [
            { perspective: 5 * width },
            { translateX: toSpine },
            { rotateY: lifted.interpolate({ inputRange: [0, 1], outputRange: angles }) },
            { translateX: -toSpine },
          ],
        }}
      >
        {renderPage(at, size, open, turn.justSwiped)}
        <Animated.View style={[styles.shade, { opacity: Animated.multiply(lifted, 0.3) }]} />
      </Animated.View>
    );
  }

  return (
    <View testID="book" style={styles.stage} {...turn.handlers}>
      <Animated.View style={{ width: 2 * width, height: size.height, transform: [{ translateX }] }}>
        <View style={styles.cover} />
        {SHEETS.map((out) => (
          <View key={out} style={[styles.sheets, { left: -out, right: -out }]} />
        ))}
        {near.filter((at) => at >= 0 && at < places).map(leaf)}
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    userSelect: 'none',
  },
  cover: {
    position: 'absolute',
    top: -COVER,
    bottom: -COVER,
    left: -COVER - 4,
    right: -COVER - 4,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.tile,
    backgroundColor: colors.band,
    boxShadow: `0 6px 16px -4px ${colors.scrim}`,
  },
  sheets: {
    position: 'absolute',
    top: -2,
    bottom: -2,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  shade: { ...StyleSheet.absoluteFill, pointerEvents: 'none', backgroundColor: colors.black },
}));
