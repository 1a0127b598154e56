import { router, useFocusEffect } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DemoBanner } from '@/features/demo/demo-banner';
import { formatDate } from '@/i18n/format';
import { useInstallation } from '@/platform/installation';
import { Avatar } from '@/ui/avatar';
import { ProBadge, VerifiedBadge } from '@/ui/badges';
import { Banner, OfflineBanner } from '@/ui/banner';
import { RowGroup } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { Standing } from './standing';
import { refreshMe, useMe } from './use-me';
import { openPaywall, usePlanGate } from './use-plan-gate';

function Identity(): ReactElement {
  const me = useMe();
  return (
    <Row gap="lg">
      <Avatar name={me.displayName} size={64} />
      <Column gap="xs" grow>
        <Text variant="heading" color="onBand" numberOfLines={2}>
          {me.displayName}
        </Text>
        <Text variant="small" color="onBandQuiet" numberOfLines={2}>
          {me.zoneLabel}
        </Text>
        {me.plan === 'pro' && (
          <Row wrap>
            <ProBadge />
            {me.verified && <VerifiedBadge />}
          </Row>
        )}
      </Column>
    </Row>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const me = useMe();
  const gate = usePlanGate();
  const { install, update } = useInstallation();
  const pro = me.plan === 'pro';
  const proTerm = me.proUntil
    ? t('profile.proUntil', { date: formatDate(me.proUntil) })
    : undefined;
  // Partners complete trades and leave ratings while this tab is out of sight.
  useFocusEffect(useCallback(() => void refreshMe(), []));

  return (
    <Screen title={t('common:tabs.profile')} hero={<Identity />}>
      <OfflineBanner />
      <DemoBanner />
      {update && (
        <Banner
          message={t('common:updateReady')}
          action={{ label: t('common:update'), onPress: update }}
        />
      )}
      <Standing me={me} />
      <RowGroup>
        <ListRow
          icon={BookOpen}
          title={t('profile.albums')}
          onPress={() => router.push('/albums')}
        />
        <ListRow icon={Bell} title={t('profile.alerts')} onPress={() => router.push('/alerts')} />
        <ListRow
          icon={ChartColumn}
          title={t('profile.stats')}
          right={!pro && <ProBadge />}
          onPress={() => {
            if (gate.pass('stats')) router.push('/stats');
          }}
        />
        <ListRow
          icon={Settings}
          title={t('settings.title')}
          onPress={() => router.push('/settings')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon={Crown}
          title={t(pro ? 'profile.myPlan' : 'profile.getPro')}
          subtitle={pro ? proTerm : t('profile.proPitch')}
          onPress={() => openPaywall()}
        />
        {install && (
          <ListRow
            icon={Download}
            title={t('profile.install')}
            subtitle={t('profile.installHint')}
            onPress={install}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
