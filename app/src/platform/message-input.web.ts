import type { TextInputProps, TextStyle } from 'react-native';

/** A box that grows with its text. With a real keyboard, Enter sends and Shift+Enter starts a line. */
export function messageInput(send: () => void): TextInputProps {
  return {
    multiline: true,
    numberOfLines: 1,
    style: { maxHeight: 120, lineHeight: 24, fieldSizing: 'content' } as TextStyle,
    onKeyPress(event) {
      const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
      if (key !== 'Enter' || shiftKey || isComposing) return;
      if (!window.matchMedia('(pointer: fine)').matches) return;
      event.preventDefault();
      send();
    },
  };
}
