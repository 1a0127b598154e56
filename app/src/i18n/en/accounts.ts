export const accounts = {
  adult: {
    box: 'I am 18 or older, or I am the parent or guardian running this account',
    title: 'Trading needs an adult',
    why: 'Matches, chats, alerts and the market put you in touch with people you may not know. Until this box is ticked you neither see them nor are seen. Your album, scans and lists work as usual.',
  },
} as const;
