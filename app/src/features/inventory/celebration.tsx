import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import type { Collection, CopiesChange } from '@sticker-trade/core/inventory/copies';
import { finishedBy } from '@sticker-trade/core/inventory/progress';
import { useIsFocused } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { haptics } from '@/platform/haptics';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, useColors } from '@/ui/theme';

const SHOWN_MS = 2200;
const PIECES = Array.from({ length: 22 }, (_, index) => index);

const useFinished = create<ReturnType<typeof finishedBy>>(() => undefined);

const endCelebration = (): void => useFinished.setState(undefined, true);

/** Celebrates when the changes, already in the collection, finished a team or the album. */
export function celebrate(
  catalog: Catalog,
  collection: Collection,
  changes: readonly CopiesChange[],
): void {
  const finished = finishedBy(catalog, collection, changes);
  if (!finished) return;
  haptics.success();
  useFinished.setState(finished, true);
}

/** Lies over a screen and takes no taps. */
export function Celebration(): ReactElement | null {
  const { t } = useTranslation('album');
  const { sectionName } = useCatalogNames();
  const finished = useFinished();
  useEffect(() => {
    if (!finished) return undefined;
    const timer = setTimeout(endCelebration, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [finished]);
  useEffect(() => endCelebration, []);
  if (!useIsFocused() || !finished) return null;
  const text =
    finished === 'album' ? t('complete') : t('team.complete', { name: sectionName(finished) });
  return <Burst key={text} text={text} />;
}

function Burst({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [flight] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(flight, {
      toValue: 1,
      duration: SHOWN_MS * 0.7,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    void AccessibilityInfo.isReduceMotionEnabled().then((still) => still || animation.start());
    AccessibilityInfo.announceForAccessibility(text);
    return () => animation.stop();
  }, [flight, text]);

  const to = (end: number): Animated.AnimatedNode => Animated.multiply(flight, end);
  const opacity = flight.interpolate({ inputRange: [0, 0.1, 0.85, 1], outputRange: [0, 1, 1, 0] });
  return (
    <View style={styles.stage}>
      {PIECES.map((piece) => {
        const angle = (2 * Math.PI * piece) / PIECES.length;
        const reach = 120 + 35 * (piece % 4);
        const spin = ['0deg', `${(piece % 2 ? -1 : 1) * (200 + 20 * piece)}deg`];
        return (
          <Animated.View
            key={piece}
            style={[
              styles.piece,
              {
                opacity,
                backgroundColor: [colors.gold, colors.primary, colors.spare][piece % 3],
                transform: [
                  { translateX: to(reach * Math.cos(angle)) },
                  { translateY: to(reach * Math.sin(angle)) },
                  { rotate: flight.interpolate({ inputRange: [0, 1], outputRange: spin }) },
                ],
              },
            ]}
          />
        );
      })}
      <View role="status" style={styles.ribbon}>
        <Icon icon={Trophy} size={28} color="onGold" />
        <Text variant="title" color="onGold" style={styles.words}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.xl,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  piece: { position: 'absolute', width: 16, height: 20, borderRadius: 3 },
  ribbon: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.md,
    borderWidth: 3,
    borderColor: colors.paper,
    borderRadius: RADIUS.card,
    backgroundColor: colors.gold,
    transform: [{ rotate: '-3deg' }],
  },
  words: { flexShrink: 1 },
}));
