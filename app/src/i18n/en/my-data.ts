export const myData = {
  title: 'My data',
  export: {
    title: 'Keep a copy',
    holds:
      'One ZIP file with your profile, albums, chats, trades, listings and photos. With many photos it is large, so Wi-Fi is best.',
    action: 'Download my data',
    running: 'Downloading…',
  },
  delete: {
    title: 'Leave for good',
    removed:
      'Your profile, albums, photos and listings are deleted, from this device too. Open trades are cancelled.',
    kept: 'Your partners keep the text of your chats and your finished trades, under “Deleted user”. The stars you gave stay, without your comments. Reports keep their evidence.',
    subscription:
      "Deleting doesn't cancel your PRO subscription. Cancel it first, or the store keeps charging you.",
    action: 'Delete account',
    question: 'Delete your account?',
    warning: "The account {{email}} and its albums are deleted at once. This can't be undone.",
    confirm: 'Delete for good',
    keep: 'Keep my account',
    done: 'Your account is deleted.',
  },
} as const;
