export const virtualAlbum = {
  title: 'Virtual Album',
  previous: 'Previous page',
  next: 'Next page',
  jump: 'Jump to a team',
  stuck: '{{owned}} of {{total}} stickers',
  group: 'Group {{group}}',
  withPhoto: 'with your photo',
  retake: 'Retake photo',
  scanIt: 'Scan this sticker',
  noPhotos: "Your photos didn't load, so the book shows numbers for now.",
  pro: {
    title: 'Your album, as a book',
    message:
      'Turn its pages and see each sticker you scanned in its place. Your photos are already being kept.',
    action: 'See PRO',
  },
} as const;
