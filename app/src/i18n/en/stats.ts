export const stats = {
  title: 'Stats',
  locked: {
    title: 'Stats come with PRO',
    message:
      'See how many packets are left, what trading has saved you, and which stickers are scarce nearby.',
    action: 'See PRO',
  },
  packets: {
    expected_one: 'packet to finish with no trades',
    expected_other: 'packets to finish with no trades',
    saved_one: 'packet saved by trading',
    saved_other: 'packets saved by trading',
    method_one:
      'Averages for packets of {{size}}, with every sticker equally common. Trades brought you {{count}} new sticker.',
    method_other:
      'Averages for packets of {{size}}, with every sticker equally common. Trades brought you {{count}} new stickers.',
  },
  sections: 'Completion by section',
  months: 'Trades per month, last 12',
  partners: 'Top partners',
  noPartners: 'Complete a trade and your partner appears here.',
  trades_one: '{{count}} trade',
  trades_other: '{{count}} trades',
  scarce: {
    title: 'Scarcest nearby',
    missing: 'My missing',
    spares: 'My duplicates',
    among_one: 'Among {{count}} collector within {{radiusKm}} km.',
    among_other: 'Among {{count}} collectors within {{radiusKm}} km.',
    counts: '{{holders}} spare · {{seekers}} need',
    none: 'You have none of these.',
    nobody: 'Nobody within {{radiusKm}} km is filling this album yet.',
    adultsOnly: 'This looks at other collectors, so it needs the age declaration in Settings.',
  },
} as const;
