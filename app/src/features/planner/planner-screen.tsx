import { PLAN_LIMITS } from '@sticker-trade/core/plans/plans';
import type { PlannerRoutes } from '@sticker-trade/server/features/planner/routes';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdultGate } from '@/features/accounts/adult-gate';
import { openPaywall, usePlanGate } from '@/features/accounts/use-plan-gate';
import { useCatalogNames } from '@/features/catalogs/use-names';
import type { OpenAlbum } from '@/features/inventory/use-albums';
import { useInventory } from '@/features/inventory/use-inventory';
import { WithAlbum } from '@/features/inventory/with-album';
import { ReadOnlyNotice } from '@/features/lists/read-only-notice';
import { apiClient, json } from '@/platform/api';
import { Card } from '@/ui/card';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { PlannedSwap } from './planned-swap';

const api = apiClient<PlannerRoutes>();
const USUAL_PARTNERS = 3;

function Planner({ album, catalog }: OpenAlbum): ReactElement {
  const { t } = useTranslation('planner');
  const { catalogName } = useCatalogNames();
  const { flush } = useInventory();
  const { plan } = usePlanGate();
  const most = PLAN_LIMITS.plannerPartners[plan];
  const [wanted, setWanted] = useState(USUAL_PARTNERS);
  const partners = Math.min(wanted, most);
  const query = useQuery({
    queryKey: ['planner', album.id, partners],
    queryFn: async () => {
      await flush();
      return json(api.planner.$get({ query: { albumId: album.id, partners: String(partners) } }));
    },
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
  const swaps = query.data?.swaps ?? [];
  const stickers = t('stickers', { count: swaps.flatMap(({ receive }) => receive).length });

  return (
    <Screen
      title={t('title')}
      subtitle={catalogName(catalog)}
      band={
        swaps.length > 0 && (
          <Text variant="title" color="onBand" aria-live="polite">
            {t('headline', { count: swaps.length, stickers })}
          </Text>
        )
      }
    >
      {album.readOnly && <ReadOnlyNotice />}
      <QueryView query={query} needsNetwork>
        {({ radiusKm }) =>
          swaps.length === 0 ? (
            <EmptyState
              icon={Route}
              title={t('empty.title')}
              message={t('empty.message', { km: radiusKm })}
              action={{ label: t('empty.action'), onPress: () => router.push('/lists/share') }}
            />
          ) : (
            <>
              <Card>
                <Stepper
                  label={t('partners')}
                  value={partners}
                  min={1}
                  max={most}
                  onChange={setWanted}
                  onBeyondMax={plan === 'free' ? () => openPaywall('plannerPartners') : undefined}
                >
                  <Text variant="strong" center style={{ flex: 1 }}>
                    {t('upTo', { count: partners })}
                  </Text>
                </Stepper>
              </Card>
              {swaps.map((swap) => (
                <PlannedSwap key={swap.userId} {...{ swap, catalog }} />
              ))}
              <Text variant="small" color="quiet">
                {t('note')}
              </Text>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

export function PlannerScreen(): ReactElement {
  const { t } = useTranslation('planner');
  return (
    <AdultGate title={t('title')}>
      <WithAlbum title={t('title')}>
        {(open) => <Planner key={open.album.id} {...open} />}
      </WithAlbum>
    </AdultGate>
  );
}
