import { SECOND } from '@sticker-trade/core/limits/durations';
import { clampRadius } from '@sticker-trade/core/plans/plans';
import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { useMe, useUpdateMe } from '@/features/accounts/use-me';
import { openPaywall } from '@/features/accounts/use-plan-gate';
import { Card, RowGroup, Section } from '@/ui/card';
import { Slider } from '@/ui/slider';
import { SwitchRow } from '@/ui/toggle-rows';
import { PermissionBanner } from './permission-banner';

const SAVE_AFTER_MS = SECOND / 2;

function RadiusSetting(): ReactElement {
  const { t } = useTranslation('alerts');
  const { plan, radiusKm } = useMe();
  const update = useUpdateMe();
  const [draft, setDraft] = useState<number>();
  const max = clampRadius(plan);
  const km = draft ?? radiusKm;

  const save = useDebouncedCallback((next: number) => {
    const onSettled = (): void => setDraft((latest) => (latest === next ? undefined : latest));
    // The plan's maximum is saved as no choice, so that it widens with the plan.
    update.mutate({ radiusKm: next === max ? null : next }, { onSettled });
  }, SAVE_AFTER_MS);
  useEffect(() => () => void save.flush(), [save]);

  function change(next: number): void {
    setDraft(next);
    save(next);
  }

  return (
    <Card>
      <Slider
        label={t('settings.radius')}
        value={km}
        valueText={t('settings.km', { km })}
        min={1}
        max={max}
        onChange={change}
        onBeyondMax={plan === 'free' ? () => openPaywall('radiusKm') : undefined}
      />
    </Card>
  );
}

export function AlertSettings(): ReactElement {
  const { t } = useTranslation('alerts');
  const update = useUpdateMe();
  const me = { ...useMe(), ...(update.isPending && update.variables) };
  return (
    <Section title={t('title')}>
      <PermissionBanner />
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title={t('settings.nearby')}
          subtitle={t('settings.nearbyHint')}
          value={me.alertsEnabled}
          onChange={(alertsEnabled) => update.mutate({ alertsEnabled })}
        />
        <SwitchRow
          icon={Mail}
          title={t('settings.mail')}
          subtitle={t('settings.mailHint')}
          value={me.mailEnabled}
          onChange={(mailEnabled) => update.mutate({ mailEnabled })}
        />
      </RowGroup>
      {me.alertsEnabled && <RadiusSetting />}
    </Section>
  );
}
