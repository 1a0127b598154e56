export const demo = {
  title: 'Try a sample account',
  hint: 'These collectors are made up. To see both sides of a trade, open a second window and switch account in its Profile tab.',
  banner: 'This is a demo with sample collectors. Each window can be a different one.',
  switch: 'Switch account',
} as const;
