import type { Sticker } from '@sticker-trade/core/catalogs/catalog';
import { teamByCode } from '@sticker-trade/core/catalogs/teams';
import { keypadFor, typeCharacter, type KeypadKey } from '@sticker-trade/core/inventory/keypad';
import { useIsFocused } from 'expo-router';
import Delete from 'lucide-react-native/icons/delete';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { haptics } from '@/platform/haptics';
import { watchTypedKeys } from '@/platform/typed-keys';
import { Button } from '@/ui/button';
import { Flag } from '@/ui/flag';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const PHONE_DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', '0'];
const KEY_HEIGHT = 60;

interface KeypadProps {
  stickers: readonly Sticker[];
  onEnter: (sticker: Sticker) => void;
}

/** Offers only the keys that lead to a sticker, so no code can be mistyped into nothing. */
export function Keypad({ stickers, onEnter }: KeypadProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('packets');
  const focused = useIsFocused();
  // What stood typed after each press, so that Delete takes back one press.
  const [steps, setSteps] = useState<string[]>([]);
  const typed = steps.at(-1) ?? '';
  const { keys, digits, exact } = useMemo(() => keypadFor(stickers, typed), [stickers, typed]);

  const enter = (sticker: Sticker): void => {
    setSteps([]);
    onEnter(sticker);
  };
  const press = (key: KeypadKey): void => {
    if (key.sticker) return enter(key.sticker);
    haptics.tap();
    setSteps([...steps, key.typed]);
  };
  const onTyped = useEffectEvent((character: string): boolean => {
    const key = character.length === 1 && typeCharacter(stickers, typed, character);
    if (key) press(key);
    else if (character === 'Backspace') setSteps(steps.slice(0, -1));
    else if (exact && (character === 'Enter' || character === ' ')) enter(exact);
    else return character === ' ' && typed !== '';
    return true;
  });
  useEffect(() => (focused ? watchTypedKeys((key) => onTyped(key)) : undefined), [focused]);

  const labels = digits ? PHONE_DIGITS : keys.map(({ label }) => label);
  const width = labels.length > 12 ? '20%' : '33.3%';
  return (
    <View>
      <Row style={styles.display}>
        <Text
          variant={typed ? 'title' : 'small'}
          color={typed ? 'ink' : 'quiet'}
          aria-live="polite"
          style={styles.typed}
        >
          {typed || t(digits ? 'promptNumber' : 'promptCode')}
        </Text>
        {exact && <Button compact label={t('add')} onPress={() => enter(exact)} />}
        <IconButton
          icon={Delete}
          label={t('delete')}
          disabled={typed === ''}
          onPress={() => setSteps(steps.slice(0, -1))}
        />
      </Row>
      <View role="group" aria-label={t('keypad')} style={[styles.keys, digits && styles.centred]}>
        {labels.map((label) => {
          const key = keys.find((candidate) => candidate.label === label);
          return (
            <Touchable
              key={label}
              aria-label={label}
              disabled={!key}
              onPress={() => key && press(key)}
              style={[styles.target, { width }]}
            >
              <View style={styles.key}>
                {teamByCode(label) && <Flag code={label} />}
                <Text variant="title" maxFontSizeMultiplier={1.4}>
                  {label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  display: { minHeight: 52 },
  typed: { flex: 1 },
  keys: {
    minHeight: 4 * KEY_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    marginHorizontal: -3,
  },
  centred: { justifyContent: 'center' },
  target: { height: KEY_HEIGHT, padding: 3 },
  key: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderColor: colors.hairline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    userSelect: 'none',
  },
}));
