import { expect, test } from 'vitest';
import { copiesAfterGiving, copiesAfterReceiving } from './completion';

test('giving takes a spare, and never the copy in the album', () => {
  expect([0, 1, 2, 100].map(copiesAfterGiving)).toEqual([0, 1, 1, 99]);
});

test('a sticker that was missing at acceptance becomes owned and never a spare', () => {
  expect([0, 1, 3].map((copies) => copiesAfterReceiving(copies, false))).toEqual([1, 1, 3]);
});

test('a sticker that was owned at acceptance adds a copy, up to the most an album counts', () => {
  expect([0, 1, 100].map((copies) => copiesAfterReceiving(copies, true))).toEqual([1, 2, 100]);
});
