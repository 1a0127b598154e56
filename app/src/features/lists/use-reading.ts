import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import { readList } from '@sticker-trade/core/lists/read-list';
import type { Answers, ListReading } from '@sticker-trade/core/lists/reading';
import { useMemo, useState } from 'react';

export interface Reading {
  reading: ListReading;
  /** The reading before any answer, which shows what there is to ask. */
  unanswered: ListReading;
  answers: Answers;
  answer: (change: Answers) => void;
}

export function useReading(list: string, catalog: Catalog): Reading {
  const [answers, setAnswers] = useState<Answers>();
  const unanswered = useMemo(() => readList(list, catalog), [list, catalog]);
  const reading = useMemo(
    () => (answers ? readList(list, catalog, answers) : unanswered),
    [list, catalog, answers, unanswered],
  );
  return {
    reading,
    unanswered,
    answers: answers ?? {},
    answer: (change) => setAnswers({ ...answers, ...change }),
  };
}
