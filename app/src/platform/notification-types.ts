/** `unsupported` is a browser without notifications, such as Safari outside the home screen. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface NotificationListener {
  /** Whether the screen is on show, so that its notification would be noise. */
  isOpen: (path: string) => boolean;
  onTap: (path: string) => void;
}
