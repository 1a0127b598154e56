import { SECOND } from '@sticker-trade/core/limits/durations';
import { MAX_LABEL_LENGTH, type Zone } from '@sticker-trade/core/zones/zone';
import type { ZoneRoutes } from '@sticker-trade/server/features/zones/routes';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { apiClient, json } from '@/platform/api';
import { Banner } from '@/ui/banner';
import { RowGroup } from '@/ui/card';
import { Field } from '@/ui/field';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { LoadingState } from '@/ui/states';
import { Text } from '@/ui/text';

const api = apiClient<ZoneRoutes>();

const TYPING_PAUSE_MS = SECOND / 5;
const LEAST_LETTERS = 2;

/** A label's place, and then what it lies in. */
export function zoneLines(label: string): { title: string; subtitle: string } {
  const parts = label.split(', ');
  const named = parts.length > 3 ? 2 : 1;
  return { title: parts.slice(0, named).join(', '), subtitle: parts.slice(named).join(', ') };
}

function Candidates({ text, onPick }: { text: string; onPick: (zone: Zone) => void }): ReactNode {
  const { t } = useTranslation(['accounts', 'common']);
  const search = useQuery({
    queryKey: ['zones', text],
    queryFn: ({ signal }) => json(api.zones.$get({ query: { text } }, { init: { signal } })),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    networkMode: 'always',
  });

  if (search.isError && !search.isFetching) {
    return (
      <Banner
        tone="error"
        message={t('zone.unavailable')}
        action={{ label: t('common:retry'), onPress: () => void search.refetch() }}
      />
    );
  }
  if (!search.data) return <LoadingState />;
  if (search.data.zones.length === 0) return <Banner tone="neutral" message={t('zone.notFound')} />;
  return (
    <>
      <RowGroup>
        {search.data.zones.map((zone) => (
          <ListRow
            key={zone.id}
            {...zoneLines(zone.label)}
            aria-label={zone.label}
            icon={MapPin}
            chevron={false}
            onPress={() => onPick(zone)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="quiet">
        {t('zone.credit')}
      </Text>
    </>
  );
}

interface ZoneSearchProps {
  onPick: (zone: Zone) => void;
  error?: string;
  autoFocus?: boolean;
}

/** Finds a zone as its name is typed. The device's location is never asked for. */
export function ZoneSearch({ onPick, error, autoFocus }: ZoneSearchProps): ReactElement {
  const { t } = useTranslation('accounts');
  const [typed, setTyped] = useState('');
  const [text] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const searching = text.length >= LEAST_LETTERS;
  return (
    <Column gap="sm">
      <Field
        label={t('zone.label')}
        placeholder={t('zone.example')}
        hint={searching ? undefined : t('zone.privacy')}
        error={error}
        icon={Search}
        value={typed}
        onChangeText={setTyped}
        maxLength={MAX_LABEL_LENGTH}
        autoComplete="off"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
      />
      {searching && <Candidates text={text} onPick={onPick} />}
    </Column>
  );
}
