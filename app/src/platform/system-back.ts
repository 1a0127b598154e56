import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's back button while there is a handler. The latest to begin comes first. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const taken = onBack !== undefined;
  const press = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!taken) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      press();
      return true;
    });
    return () => subscription.remove();
  }, [taken]);
}

/**
 * For a screen with a step or a question before leaving. Android's back button calls the handler,
 * and iOS's swipe, which cannot wait for an answer, is off.
 */
export function useOwnBack(onBack: (() => void) | undefined): void {
  const navigation = useNavigation();
  const taken = onBack !== undefined;
  useBackButton(useIsFocused() ? onBack : undefined);
  useEffect(() => {
    if (!taken) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, taken]);
}
