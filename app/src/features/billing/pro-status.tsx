import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useMe } from '@/features/accounts/use-me';
import { formatDate } from '@/i18n/format';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { Benefits } from './benefits';
import { ProHero } from './pro-hero';
import { useEntitlement } from './use-billing';

/** Drawn from the saved profile, so it also shows with no connection. */
export function ProStatus(): ReactElement {
  const { t } = useTranslation('billing');
  const { proUntil } = useMe();
  const { renews, managementUrl } = useEntitlement().data ?? {};
  const term = proUntil
    ? t(renews ? 'active.renews' : 'active.until', { date: formatDate(proUntil) })
    : t('active.noEnd');
  return (
    <Screen title={t('yourPlan')} hero={<ProHero title={t('active.title')} note={term} />}>
      {managementUrl ? (
        <Button
          kind="outline"
          label={t('active.manage')}
          onPress={() => void Linking.openURL(managementUrl)}
        />
      ) : null}
      <Benefits />
    </Screen>
  );
}
