import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { findHeader, readChecklist, writeChecklist } from './checklist';
import { LIGA_MX } from './starters';

test('any name is exported as text, never a formula, and reads back the same', () => {
  const name = fc
    .string({ unit: fc.constantFrom(...`='+-@",; aÑ1`), minLength: 1, maxLength: 8 })
    .map((text) => text.replace(/ +/g, ' ').trim() || 'a');
  const property = fc.property(name, (playerName) => {
    const csv = writeChecklist({ ...LIGA_MX, stickers: [{ ...LIGA_MX.stickers[0], playerName }] });
    const table = Papa.parse<string[]>(csv, { delimiter: ',' }).data;
    expect(table[1][1]).not.toMatch(/^[=+\-@]/);
    expect(readChecklist(table, findHeader(table, {})).rows[0].playerName).toBe(playerName);
  });
  fc.assert(property, { seed: 2026, numRuns: 300 });
});
