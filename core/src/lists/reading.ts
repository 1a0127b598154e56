export const LIST_NAMES = ['missing', 'duplicates', 'owned'] as const;
export type ListName = (typeof LIST_NAMES)[number];

export type ListFormat =
  'text' | 'figuritas-text' | 'table' | 'own-qr' | 'figuritas-qr' | 'moovtech-backup';

/** What a list says of one sticker. Unless `exact`, there may be more copies than it says. */
export interface Amount {
  copies: number;
  exact: boolean;
}

export const NONE: Amount = { copies: 0, exact: true };
/** Leaves a sticker as it is, whatever the list says of the rest. */
export const UNKNOWN: Amount = { copies: 0, exact: false };
export const JUST_ONE: Amount = { copies: 1, exact: true };
export const AT_LEAST_ONE: Amount = { copies: 1, exact: false };
export const SOME_SPARE: Amount = { copies: 2, exact: false };

export type UnreadReason =
  | 'not-in-album'
  | 'bad-count'
  | 'unclear'
  | 'too-many'
  | 'no-heading'
  | 'both-lists'
  | 'receipt'
  | 'damaged'
  | 'other-album';

export interface Unread {
  /** As it was typed. */
  text: string;
  reason: UnreadReason;
  /** Counted from 1. */
  line?: number;
  /** The sticker that is on both lists. */
  stickerId?: string;
}

/** Whether the list's counts were taken as spares or as all copies. Null when it has none. */
export type CountMeaning = 'spares' | 'total' | null;

/** What the user answered to the questions that a list raised. */
export interface Answers {
  /** The list to which stickers under no heading belong. */
  heading?: ListName;
  /** For typed lists and sheets, whose counts mean one or the other only by convention. */
  counts?: 'spares' | 'total';
  /** For each sticker on both lists, whether it is the missing one that is right. */
  isMissing?: ReadonlyMap<string, boolean>;
  restIsOwned?: boolean;
}

export interface ListReading {
  format: ListFormat;
  /** By sticker id, in album order. */
  amounts: ReadonlyMap<string, Amount>;
  /** What holds for every sticker that the list does not mention, if anything. */
  rest: Amount | null;
  counts: CountMeaning;
  unread: Unread[];
}

/** What one format's reader found, before its claims are checked against each other. */
export interface Findings extends Omit<ListReading, 'amounts'> {
  claims: [stickerId: string, amount: Amount][];
  /** The stickers named in what was not understood. They are no part of "the rest". */
  undecided?: ReadonlySet<string>;
}

/** The findings of a code that is refused whole. */
export function refused(format: ListFormat, text: string, reason: UnreadReason): Findings {
  return { format, claims: [], rest: null, counts: null, unread: [{ text, reason }] };
}
