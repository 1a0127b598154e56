export const safety = {
  report: {
    title: {
      collector: 'Report collector',
      chat: 'Report chat',
      message: 'Report message',
      listing: 'Report listing',
      rating: 'Report rating',
    },
    question: "What's wrong?",
    reasons: {
      harassment: 'Harassment or threats',
      scam: 'Scam or fake stickers',
      offensive: 'Offensive or sexual content',
      'child-safety': 'A child may be at risk',
      spam: 'Spam',
      other: 'Something else',
    },
    emergency: 'If someone is in danger now, call the emergency services first.',
    note: 'What happened? (optional)',
    tooLong: 'Use at most {{max}} characters.',
    block: 'Also block this person',
    effect: "Moderators get a copy of what you report. This person isn't told.",
    effectWithChat:
      "Moderators get a copy of any recent messages between you. This person isn't told.",
    send: 'Send report',
    sent: 'Report sent. Thank you.',
    sentAndBlocked: 'Report sent, and this person is blocked.',
    leave: 'Leave without sending the report?',
    discard: 'Discard',
  },
  chatGone: {
    title: 'This chat is no longer available',
    message: 'If something went wrong in it, you can still report it.',
  },
  suspended: {
    message: 'This account was suspended under the terms of use. Your albums are kept.',
    appeal: 'How to appeal',
  },
  legal: {
    terms: 'Terms of use',
    privacy: 'Privacy notice',
    consent: 'By signing in you accept the terms of use.',
  },
} as const;
