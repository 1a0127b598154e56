import { alertPath, type Alert } from '@sticker-trade/core/alerts/alert';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Camera from 'lucide-react-native/icons/camera';
import CircleX from 'lucide-react-native/icons/circle-x';
import Crown from 'lucide-react-native/icons/crown';
import Handshake from 'lucide-react-native/icons/handshake';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AdultGate } from '@/features/accounts/adult-gate';
import { useMe, useUpdateMe } from '@/features/accounts/use-me';
import { openPaywall } from '@/features/accounts/use-plan-gate';
import { formatAgo } from '@/i18n/format';
import { Tag } from '@/ui/badges';
import { Banner } from '@/ui/banner';
import { RowGroup } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { ShowMore } from '@/ui/show-more';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { PermissionBanner } from './permission-banner';
import { markAlertsRead, useAlertPages } from './use-alerts';

const ICONS = {
  nearby: MapPin,
  request: MessageCircle,
  message: MessageCircle,
  photo: Camera,
  offer: ArrowLeftRight,
  accepted: Handshake,
  declined: CircleX,
  cancelled: CircleX,
  reserved: Lock,
  marked: Handshake,
  completed: Handshake,
};

function AlertRow({
  alert: { title, body, data, read, createdAt },
}: {
  alert: Alert;
}): ReactElement {
  const { t } = useTranslation('alerts');
  return (
    <Touchable style={styles.row} onPress={() => router.push(alertPath(data))}>
      <Icon icon={ICONS[data.type]} color={read ? 'quiet' : 'primary'} />
      <Column grow gap="xs">
        <Text variant={read ? 'body' : 'strong'}>{title}</Text>
        <Text variant="small" color="quiet">
          {body}
        </Text>
        <Row>
          {!read && <Tag label={t('unread')} tone="spare" />}
          <Text variant="caption" color="quiet">
            {formatAgo(createdAt)}
          </Text>
        </Row>
      </Column>
    </Touchable>
  );
}

function Inbox(): ReactElement {
  const { t } = useTranslation('alerts');
  const { alertsEnabled, radiusKm } = useMe();
  const update = useUpdateMe();
  const query = useAlertPages();
  const first = query.data?.[0];
  const upTo = first?.unread ? first.alerts[0]?.id : undefined;

  useEffect(() => {
    // If this fails they stay unread, and the next visit tries again.
    if (upTo !== undefined) markAlertsRead(upTo).catch(() => undefined);
  }, [upTo]);

  return (
    <Screen title={t('title')}>
      {!alertsEnabled && (
        <Banner
          icon={BellOff}
          message={t('off')}
          action={{ label: t('turnOn'), onPress: () => update.mutate({ alertsEnabled: true }) }}
        />
      )}
      {alertsEnabled && first?.capped && (
        <Banner
          tone="gold"
          icon={Crown}
          message={t('capped')}
          action={{ label: t('seePro'), onPress: () => openPaywall('alertsPerMonth') }}
        />
      )}
      <PermissionBanner />
      <QueryView query={query}>
        {(pages) =>
          first?.alerts.length ? (
            <RowGroup>
              {pages.flatMap(({ alerts }) =>
                alerts.map((alert) => <AlertRow key={alert.id} alert={alert} />),
              )}
            </RowGroup>
          ) : (
            <EmptyState
              icon={Bell}
              title={t('emptyTitle')}
              message={t('emptyMessage', { km: radiusKm })}
              action={{ label: t('seeMatches'), onPress: () => router.navigate('/matches') }}
            />
          )
        }
      </QueryView>
      <ShowMore query={query} />
    </Screen>
  );
}

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation('alerts');
  return (
    <AdultGate title={t('title')}>
      <Inbox />
    </AdultGate>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md, padding: SPACE.lg },
});
