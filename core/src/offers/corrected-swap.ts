import { evenSwapOf, type Swap, type SwapSticker } from './even-swap';

interface MeetUp {
  absent: ReadonlySet<string>;
  /** Ticked off, so they have changed hands and are the last to be left out. */
  handed: ReadonlySet<string>;
}

/** The swap without its absent stickers. One that was even stays even, foil for foil where it can. */
export function correctedSwap(
  give: readonly SwapSticker[],
  receive: readonly SwapSticker[],
  { absent, handed }: MeetUp,
): Swap {
  const present = (side: readonly SwapSticker[]): SwapSticker[] =>
    side
      .filter(({ id }) => !absent.has(id))
      .sort((a, b) => Number(handed.has(b.id)) - Number(handed.has(a.id)));
  if (give.length === receive.length) return evenSwapOf(present(give), present(receive));
  return { give: present(give).map(({ id }) => id), receive: present(receive).map(({ id }) => id) };
}
