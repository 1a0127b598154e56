import type { TextInputProps } from 'react-native';

/** A box that grows with its text. On a phone, Enter starts a new line. */
export const messageInput: (send: () => void) => TextInputProps = () => ({
  multiline: true,
  style: { maxHeight: 120 },
});
