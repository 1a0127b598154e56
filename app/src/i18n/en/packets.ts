export const packets = {
  intro: 'Enter the code on the back of each sticker to see which pile it goes on.',
  promptCode: "Tap the code's first letter",
  promptNumber: 'Type the number',
  keypad: 'Keypad',
  add: 'Add',
  delete: 'Delete',
  new: 'New!',
  duplicate: 'Duplicate',
  spares_one: '{{count}} spare',
  spares_other: '{{count}} spares',
  full: '{{number}} already has 99 duplicates',
  tally: {
    new_one: 'new',
    new_other: 'new',
    duplicate_one: 'duplicate',
    duplicate_other: 'duplicates',
  },
} as const;
