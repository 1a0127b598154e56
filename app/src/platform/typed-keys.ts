/** On a phone the keys on the screen are the keyboard. */
export const watchTypedKeys: (onKey: (key: string) => boolean) => () => void = () => () =>
  undefined;
