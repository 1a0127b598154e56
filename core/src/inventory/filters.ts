export const FILTERS = ['all', 'missing', 'owned', 'duplicates'] as const;
export type Filter = (typeof FILTERS)[number];

export function passesFilter(filter: Filter, copies: number): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'missing':
      return copies === 0;
    case 'owned':
      return copies > 0;
    case 'duplicates':
      return copies > 1;
  }
}
