import { PLAN_LIMITS } from '@sticker-trade/core/plans/plans';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openPaywall } from '@/features/accounts/use-plan-gate';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/states';
import type { Radius } from './use-radius';

interface NoMatchesProps {
  radius: Radius;
  /** Given when filters are on. */
  onClearFilters?: () => void;
}

export function NoMatches({ radius, onClearFilters }: NoMatchesProps): ReactElement {
  const { t } = useTranslation('matches');
  const { km, maxKm } = radius;
  const widerKm = km < maxKm ? maxKm : PLAN_LIMITS.radiusKm.pro;
  return (
    <EmptyState
      icon={Users}
      title={t('empty.title', { km })}
      message={t(onClearFilters ? 'empty.filtered' : 'empty.message')}
      action={
        onClearFilters
          ? { label: t('filters.clear'), onPress: onClearFilters }
          : { label: t('empty.share'), onPress: () => router.push('/lists/share') }
      }
    >
      {km < widerKm && (
        <Button
          kind="text"
          label={t('empty.widen', { km: widerKm })}
          onPress={() => (widerKm > maxKm ? openPaywall('radiusKm') : radius.set(widerKm))}
        />
      )}
    </EmptyState>
  );
}
