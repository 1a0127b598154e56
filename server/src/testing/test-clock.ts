export interface TestClock {
  now: () => Date;
  advance: (ms: number) => void;
  set: (to: Date | string) => void;
}

/** A clock that stands still in the middle of a month or, for browsers, runs with the real one. */
export function createTestClock({ running = false } = {}): TestClock {
  const base = running ? Date.now : () => Date.UTC(2026, 6, 15, 12);
  let offset = 0;
  return {
    now: () => new Date(base() + offset),
    advance: (ms) => void (offset += ms),
    set: (to) => void (offset = new Date(to).getTime() - base()),
  };
}
