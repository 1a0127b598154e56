import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '@/ui/query-view';
import { goBack, Screen } from '@/ui/screen';
import { ListingForm, type Terms } from './listing-form';
import { listingsApi, useListing, useListingStep } from './use-listings';

export function EditListingScreen(): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListing(id);
  const save = useListingStep((terms: Terms) =>
    listingsApi[':id'].$patch({ param: { id }, json: terms }),
  );
  if (!query.data) {
    return (
      <Screen title={t('edit')}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <ListingForm
      title={t('edit')}
      submitLabel={t('common:save')}
      initial={query.data}
      saving={save.isPending}
      saveError={save.error}
      onSubmit={(terms) => save.mutate(terms, { onSuccess: goBack })}
    />
  );
}
