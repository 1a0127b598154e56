import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import type { Stats } from '@sticker-trade/core/stats/stats';
import type { StatsRoutes } from '@sticker-trade/server/features/stats/routes';
import { useQuery } from '@tanstack/react-query';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openPaywall, usePlanGate } from '@/features/accounts/use-plan-gate';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { AlbumProgress } from '@/features/inventory/album-totals';
import type { OpenAlbum } from '@/features/inventory/use-albums';
import { useInventory } from '@/features/inventory/use-inventory';
import { WithAlbum } from '@/features/inventory/with-album';
import { formatNumber } from '@/i18n/format';
import { apiClient, json } from '@/platform/api';
import { Avatar } from '@/ui/avatar';
import { OfflineBanner } from '@/ui/banner';
import { Card, Section } from '@/ui/card';
import { Flag } from '@/ui/flag';
import { Column, Row } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { Bar, MonthColumns } from './charts';
import { GrowingList } from './growing-list';
import { ScarcityCard } from './scarcity-card';

const api = apiClient<StatsRoutes>();

export function StatsScreen(): ReactElement {
  const { t } = useTranslation('stats');
  return <WithAlbum title={t('title')}>{(open) => <AlbumStats {...open} />}</WithAlbum>;
}

function AlbumStats({ album, catalog }: OpenAlbum): ReactElement {
  const { t } = useTranslation('stats');
  const { catalogName } = useCatalogNames();
  const { flush } = useInventory();
  const allowed = usePlanGate().allows('stats');
  const stats = useQuery({
    queryKey: ['stats', album.id],
    queryFn: async () => {
      await flush();
      const query = { utcOffsetMinutes: String(-new Date().getTimezoneOffset()) };
      return json(api.albums[':id'].stats.$get({ param: { id: album.id }, query }));
    },
    enabled: allowed,
  });
  return (
    <Screen
      title={t('title')}
      subtitle={catalogName(catalog)}
      width="wide"
      band={
        <Row>
          <AlbumProgress album={album} catalog={catalog} />
        </Row>
      }
    >
      {allowed ? (
        <QueryView query={stats}>{(data) => <Charts catalog={catalog} stats={data} />}</QueryView>
      ) : (
        <EmptyState
          gold
          icon={ChartColumn}
          title={t('locked.title')}
          message={t('locked.message')}
          action={{ label: t('locked.action'), onPress: () => openPaywall('stats') }}
        />
      )}
    </Screen>
  );
}

function Charts({ catalog, stats }: { catalog: Catalog; stats: Stats }): ReactElement {
  const { t } = useTranslation(['stats', 'common']);
  const { sectionName } = useCatalogNames();
  const { packets, topPartners } = stats;
  // The teams nearest to done come first, and the finished ones last.
  const share = ({ owned, total }: Stats['sections'][number]): number =>
    owned === total ? -1 : owned / total;
  const sections = [...stats.sections].sort((a, b) => share(b) - share(a));
  return (
    <>
      <OfflineBanner />
      <Row align="stretch" gap="md" wrap>
        <Figure
          value={packets.expected}
          label={t('packets.expected', { count: packets.expected })}
        />
        <Figure value={packets.saved} label={t('packets.saved', { count: packets.saved })} good />
      </Row>
      <Text variant="small" color="quiet">
        {t('packets.method', { size: packets.size, count: packets.gained })}
      </Text>

      <Row wrap gap="lg" align="flex-start">
        <Column gap="lg" basis={360}>
          <Section title={t('sections')}>
            <Card>
              <GrowingList items={sections}>
                {({ code, owned, total }) => (
                  <Bar
                    key={code}
                    left={<Flag code={code} />}
                    label={sectionName(
                      catalog.sections.find((each) => each.code === code) ?? { code, name: code },
                    )}
                    figure={`${owned}/${total}`}
                    value={owned}
                    max={total}
                    color={owned === total ? 'gold' : 'primary'}
                  />
                )}
              </GrowingList>
            </Card>
          </Section>

          <Section title={t('months')}>
            <Card>
              <MonthColumns months={stats.tradesByMonth} />
            </Card>
          </Section>
        </Column>
        <Column gap="lg" basis={360}>
          <Section title={t('scarce.title')}>
            <ScarcityCard catalog={catalog} scarcity={stats.scarcity} />
          </Section>
          <Section title={t('partners')}>
            <Card>
              {topPartners.length === 0 && <Text color="quiet">{t('noPartners')}</Text>}
              {topPartners.map(({ collector, trades }) => {
                const name = collector.deleted ? t('common:deletedUser') : collector.displayName;
                return (
                  <Bar
                    key={collector.userId}
                    left={<Avatar name={name} size={36} />}
                    label={name}
                    figure={t('trades', { count: trades })}
                    value={trades}
                    max={topPartners[0]?.trades ?? trades}
                  />
                );
              })}
            </Card>
          </Section>
        </Column>
      </Row>
    </>
  );
}

function Figure({
  value,
  label,
  good,
}: {
  value: number;
  label: string;
  good?: true;
}): ReactElement {
  return (
    <Column basis={130}>
      <Card style={{ flexGrow: 1, gap: 0 }}>
        <Text variant="display" color={good ? 'primary' : 'ink'}>
          {formatNumber(value)}
        </Text>
        <Text variant="small">{label}</Text>
      </Card>
    </Column>
  );
}
