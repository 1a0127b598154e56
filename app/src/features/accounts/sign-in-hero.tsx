import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '@/ui/layout';
import { StickerTile } from '@/ui/sticker-tile';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';

const HAND = [
  { number: 'BRA 7', copies: 0, turn: -14, drop: 18 },
  { number: 'ARG 10', copies: 1, turn: -5, drop: 2 },
  { number: 'MEX 1', copies: 1, foil: true, turn: 5, drop: 2 },
  { number: 'FRA 9', copies: 3, turn: 14, drop: 18 },
];

/** A hand of stickers in each of their states, and what the app is for. */
export function SignInHero(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('accounts');
  return (
    <Column gap="xs">
      <View aria-hidden style={styles.hand}>
        {HAND.map(({ turn, drop, copies, ...sticker }) => (
          <View
            key={sticker.number}
            style={[styles.paper, { transform: [{ translateY: drop }, { rotate: `${turn}deg` }] }]}
          >
            <StickerTile {...{ sticker, copies }} width={66} />
          </View>
        ))}
      </View>
      <Text variant="display" color="onBand" center maxFontSizeMultiplier={1.3}>
        {t('signIn.headline')}
      </Text>
      <Text color="onBandQuiet" center>
        {t('signIn.pitch')}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  hand: { height: 128, flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center' },
  paper: {
    marginHorizontal: -2,
    padding: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
}));
