export const alerts = {
  title: 'Alerts',
  unread: 'New',
  emptyTitle: 'No alerts yet',
  emptyMessage:
    "We'll tell you when someone within {{km}} km gets a duplicate that you are missing.",
  seeMatches: 'See matches',
  capped: "You've had this month's free nearby alert. PRO has no limit.",
  seePro: 'See PRO',
  off: 'Nearby alerts are off.',
  turnOn: 'Turn on',
  permission: {
    undetermined: 'Allow notifications to hear of stickers, messages and offers right away.',
    allow: 'Allow',
    denied: 'Notifications are blocked. Allow them in your settings for this app or site.',
    openSettings: 'Open settings',
    unsupported:
      "This browser can't show notifications. On an iPhone, add the app to your Home Screen.",
  },
  settings: {
    nearby: 'Nearby alerts',
    nearbyHint: 'When someone gets a duplicate that you are missing',
    radius: 'Alert radius',
    km: '{{km}} km',
    mail: 'Email me when unread',
    mailHint: 'One email about a request or an offer, if no device of yours gets push',
  },
  holders: {
    title: 'Who has it',
    emptyTitle: 'Nobody nearby has it now',
    emptyMessage:
      'It may have been swapped already. Your matches have others that you are missing.',
    count_one: '{{count}} trade',
    count_other: '{{count}} trades',
  },
} as const;
