import { expect, test } from 'vitest';
import { mayWriteIn } from './slots';

test('a free member takes a second slot but not a third', () => {
  expect(mayWriteIn('free', ['a'], 'new')).toBe(true);
  expect(mayWriteIn('free', ['a', 'b'], 'new')).toBe(false);
  expect(mayWriteIn('pro', ['a', 'b'], 'new')).toBe(true);
});

test('after a downgrade the two oldest slots stay writable', () => {
  const slots = ['a', 'b', 'c', 'd'];
  expect(slots.filter((id) => mayWriteIn('free', slots, id))).toEqual(['a', 'b']);
});
