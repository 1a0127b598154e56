/** One text for each code of core's `FAILURES`. */
export const failures = {
  // Any request
  invalid: "Something in that isn't valid. Check it and try again.",
  unauthenticated: 'Your sign-in has ended. Sign in again.',
  'plan-limit': 'That needs PRO.',
  'adult-required': 'Trading is for adults, or for an account run by a parent or guardian.',
  'local-only': 'This server only answers on the computer it runs on.',
  'not-found': "That isn't available any more.",
  'profile-required': 'Choose your name and zone first.',
  'too-large': "That's too large. The limit is {{max}}.",
  'idempotency-key-reused': 'That was already sent with other details. Try again.',
  'rate-limit': "That's too many for now. Try again in {{minutes}} min.",
  internal: 'Something went wrong on our side. Try again.',
  unavailable: "The server can't answer right now. Try again in a moment.",
  'storage-full': "The server is out of space, so that wasn't saved. Try again later.",

  // Accounts
  'wrong-code': 'That code is wrong or has expired. Check it, or ask for a new one.',
  'passkey-refused': "That passkey wasn't accepted. Use your email instead.",
  suspended: 'This account is suspended.',
  'mail-failed': "We couldn't send the email. Try again in a moment.",

  // Inventory
  'album-put-aside': 'This album is put aside. Bring it back first.',

  // Matches and the planner

  // Chats and offers
  'chat-closed': 'This chat is closed. Reopen it first.',
  'too-many-sockets': 'Too many chats are open on your devices. Close a window.',
  'request-full': 'Wait for an answer before sending more.',
  'offer-pending': 'Your last offer has no answer yet. Withdraw it to send another.',
  'offer-stale': 'That offer has changed. The chat shows where it stands.',
  'stickers-short': 'Some of those stickers are no longer available.',
  'already-rated': 'You have already rated this trade.',

  // Photos and scans
  'scan-closed': 'That scan was already confirmed, or has ended. Check your album.',
  'image-unsupported': "That file isn't a JPEG, PNG or WebP photo.",
  'image-damaged': 'That photo is damaged or incomplete. Take it again.',
  'scan-failed': "We couldn't read that photo. It didn't use up a scan.",
  busy: "The scanner is busy. Try again in a moment; it didn't use up a scan.",

  // Lists

  // Marketplace
  'no-spare-to-sell': 'You can only sell a sticker that you have a spare of.',
  'already-listed': 'You already have that sticker for sale.',
  'listing-closed': "That listing isn't active any more.",

  // Billing and alerts
  'purchase-unavailable': 'PRO is not sold on this server.',
  'push-refused':
    "This device can't get push notifications. Alerts still show while the app is open.",

  // Safety
  'refused-word': "“{{word}}” isn't allowed here. Leave it out.",
} as const;
