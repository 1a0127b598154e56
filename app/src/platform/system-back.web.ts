/** A browser's back button belongs to its history. */
export const useOwnBack: (onBack: (() => void) | undefined) => void = () => undefined;
