import type { Section } from './catalog';
import type { ChecklistRow } from './checklist';

/** A row, with the section that its sticker is in so far. */
export interface PlacedRow {
  row: ChecklistRow;
  current: string | undefined;
}

function theOnly<Value>(values: readonly Value[]): Value | undefined {
  return new Set(values).size === 1 ? values[0] : undefined;
}

/**
 * The code for each name in a file that names its sections without codes. A section that is renamed
 * whole keeps its code, which is what gives a team its flag.
 */
function codesByName(placed: readonly PlacedRow[], known: readonly Section[]): Map<string, string> {
  const names = new Set(placed.map(({ row }) => row.sectionName ?? ''));
  return new Map(
    [...names].map((name) => {
      const code = theOnly(placed.filter((p) => p.row.sectionName === name).map((p) => p.current));
      const whole = theOnly(placed.filter((p) => p.current === code).map((p) => p.row.sectionName));
      const namesake = known.find((section) => section.name === name)?.code;
      return [name, namesake ?? (whole === name ? code : undefined) ?? name];
    }),
  );
}

/** Each row's section code, and the sections whose names are new or changed. */
export function reviseSections(
  placed: readonly PlacedRow[],
  known: readonly Section[],
): { codes: string[]; named: Section[]; faults: string[] } {
  const byName = codesByName(placed, known);
  // Of the codes that differ only in case, the catalog's stands, or else the file's first.
  const typed = [
    ...known.map(({ code }) => code),
    ...placed.map(({ row }) => row.sectionCode ?? ''),
  ];
  const spellings = new Map(typed.reverse().map((code) => [code.toLowerCase(), code]));
  const codes = placed.map(({ row: { sectionCode, sectionName, team = '' }, current }) => {
    if (sectionCode) return spellings.get(sectionCode.toLowerCase()) ?? sectionCode;
    if (sectionName) return byName.get(sectionName) ?? sectionName;
    return (
      current ?? (sectionCode === '' ? '' : (known.find((s) => s.name === team)?.code ?? team))
    );
  });

  const faults: string[] = [];
  const named = [...new Set(codes)].filter(Boolean).flatMap((code) => {
    const rows = placed.filter((_, at) => codes[at] === code).map(({ row }) => row);
    const first = rows.find((row) => row.sectionName);
    const other = rows.find((row) => row.sectionName && row.sectionName !== first?.sectionName);
    if (first && other) {
      faults.push(
        `Row ${other.line}: section ${code} is "${other.sectionName}" here, but "${first.sectionName}" in row ${first.line}.`,
      );
    }
    const before = known.find((section) => section.code === code)?.name;
    const name = first?.sectionName ?? before ?? (theOnly(rows.map((row) => row.team)) || code);
    return name === before ? [] : [{ code, name }];
  });
  return { codes, named, faults };
}
