import type { ViewProps } from 'react-native';

/** Phones move the focus with a keyboard's arrows by themselves. */
export const arrowKeyProps: ViewProps = {};
