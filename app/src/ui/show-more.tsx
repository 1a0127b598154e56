import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';

interface Pages {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

/** The end of a paged list. It draws nothing after the last page. */
export function ShowMore({ query }: { query: Pages }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      kind="text"
      label={t('showMore')}
      loading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
