import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

/** A device without a vibrator refuses, which changes nothing for the person holding it. */
const ignore = (): void => undefined;

export const haptics = {
  tap: (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore),
  warning: (): void => void notificationAsync(NotificationFeedbackType.Warning).catch(ignore),
};
