import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { failureMessage } from '@/i18n/failure-message';
import { NetworkFailure } from '@/platform/api';
import { Button, type Action } from './button';
import { Emblem } from './emblem';
import type { Glyph } from './icon';
import { Text } from './text';
import { SPACE, useColors } from './theme';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
  gold?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  gold,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Emblem icon={icon} gold={gold} />
      <Text variant="heading" center role="heading" aria-level={2}>
        {title}
      </Text>
      {message ? (
        <Text color="quiet" center>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} kind={gold ? 'gold' : 'primary'} style={styles.action} />}
      {children}
    </View>
  );
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={useColors().primary} aria-label={t('loading')} />
    </View>
  );
}

export function OfflineState({ onRetry }: { onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={WifiOff}
      title={t('offline')}
      message={t('offlineHint')}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  if (error instanceof NetworkFailure) return <OfflineState onRetry={onRetry} />;
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('failed')}
      message={failureMessage(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  action: { marginTop: SPACE.xs, paddingHorizontal: SPACE.xl },
});
