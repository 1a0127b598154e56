export const planner = {
  title: 'Trade planner',
  headline_one: 'Meet this collector and get {{stickers}}',
  headline_other: 'Meet these {{count}} collectors and get {{stickers}}',
  stickers_one: '{{count}} new sticker',
  stickers_other: '{{count}} new stickers',
  partners: 'People to meet',
  upTo_one: '{{count}} person',
  upTo_other: 'Up to {{count}} people',
  note: 'Every swap is one for one. No spare is used twice, and what is promised or reserved stays out.',

  receive: 'You get {{count}}',
  give: 'You give {{count}}',
  show: 'Stickers',
  hide: 'Hide',
  offer: 'Make this offer',
  empty: {
    title: 'No swaps to plan yet',
    message:
      'Nobody within {{km}} km both has a sticker that you need and needs one of your spares.',
    action: 'Share my list',
  },
} as const;
