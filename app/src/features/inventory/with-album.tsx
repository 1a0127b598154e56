import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { useCurrentAlbum, type OpenAlbum } from './use-albums';

interface WithAlbumProps {
  /** The title of the screen that stands in while there is no album to show. */
  title: string;
  /** Gives the whole `Screen`. */
  children: (open: OpenAlbum) => ReactNode;
}

/** A screen about the current album, with its loading, offline, error and no-album states. */
export function WithAlbum({ title, children }: WithAlbumProps): ReactElement {
  const { t } = useTranslation('album');
  const { query } = useCurrentAlbum();
  // Staying under a `QueryView` makes each return to the screen pull what has changed.
  if (query.data) return <QueryView query={query}>{(open) => open && children(open)}</QueryView>;
  return (
    <Screen title={title}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon={BookOpen}
            title={t('noAlbum.title')}
            message={t('noAlbum.message')}
            action={{ label: t('noAlbum.action'), onPress: () => router.push('/albums') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
