import type { KeyboardEvent } from 'react';

const CONTROLS = '[role="button"], [role="checkbox"]';
const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -1, ArrowDown: 1 };

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const step = STEPS[event.key];
  const from = event.target as HTMLElement;
  if (!step || !from.matches(CONTROLS)) return;
  const peers = [...event.currentTarget.querySelectorAll<HTMLElement>(CONTROLS)].filter(
    (control) => control.offsetWidth === from.offsetWidth,
  );
  if (step < 0) peers.reverse();
  const ahead = peers.slice(peers.indexOf(from) + 1);
  const { left } = from.getBoundingClientRect();
  const next = /Left|Right/.test(event.key)
    ? ahead[0]
    : ahead.find((control) => control.getBoundingClientRect().left === left);
  event.preventDefault();
  next?.focus({ preventScroll: true });
  // The nearest edge could lie under a sticky heading.
  next?.scrollIntoView({ block: 'center' });
}

/** Spread on a grid of equal controls, it lets the arrow keys move the focus among them. */
export const arrowKeyProps = { onKeyDown };
