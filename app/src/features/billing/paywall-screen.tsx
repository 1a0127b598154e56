import { PLAN_LIMIT_NAMES, PLAN_LIMITS, type PlanLimit } from '@sticker-trade/core/plans/plans';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/features/accounts/use-me';
import { LegalLinks } from '@/features/legal/legal-links';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { goBack, Screen } from '@/ui/screen';
import { StickerTile } from '@/ui/sticker-tile';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { RadioRow } from '@/ui/toggle-rows';
import { Benefits } from './benefits';
import { ProStatus } from './pro-status';
import { useCheckout, useShop } from './use-billing';

function LimitMet({ limit }: { limit?: PlanLimit }): ReactElement {
  const { t } = useTranslation('billing');
  const hasFreeWay = limit === 'scansPerMonth' || limit === 'openChats' || limit === 'activeAlbums';
  return (
    <Row gap="lg" testID="paywall">
      <Column aria-hidden>
        <StickerTile number="PRO" copies={1} foil width={64} />
      </Column>
      <Column grow gap="xs">
        <Text variant="heading">
          {limit ? t(`limits.${limit}`, PLAN_LIMITS[limit]) : t('pitch')}
        </Text>
        {hasFreeWay && <Text color="quiet">{t(`freeWays.${limit}`)}</Text>}
      </Column>
    </Row>
  );
}

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation('billing');
  const params = useLocalSearchParams<{ limit?: string }>();
  const limit = PLAN_LIMIT_NAMES.find((name) => name === params.limit);
  const me = useMe();
  const shop = useShop();
  const checkout = useCheckout(shop.data?.store ?? null);
  const [chosenId, choose] = useState<string>();
  const plan = shop.data?.plans.find(({ id }) => id === chosenId) ?? shop.data?.plans[0];
  const outcome = checkout.data;

  function run(planId: string | null): void {
    checkout.mutate(planId, {
      onSuccess: (result) => {
        if (result !== 'pro') return;
        toast(t('outcome.pro'));
        goBack();
      },
    });
  }

  if (me.plan === 'pro' && !checkout.isPending) return <ProStatus />;

  const footer = plan && (
    <Column gap="xs" grow>
      <Button
        kind="gold"
        label={t('subscribe')}
        loading={checkout.isPending && checkout.variables !== null}
        disabled={checkout.isPending || outcome === 'unconfirmed'}
        onPress={() => run(plan.id)}
      />
      <Text variant="small" color="quiet" center>
        {t(shop.data?.seller === 'test' ? 'testPurchase' : 'renewal')}
      </Text>
    </Column>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <LimitMet limit={limit} />
      {outcome && outcome !== 'pro' && outcome !== 'cancelled' && (
        <Banner
          tone={outcome === 'storeFailed' ? 'error' : 'primary'}
          message={t(`outcome.${outcome}`)}
        />
      )}
      <QueryView query={shop}>
        {({ plans, seller, instructions }) => (
          <Column gap="sm">
            {plans.length > 0 && (
              <RowGroup role="radiogroup" aria-label={t('choosePlan')}>
                {plans.map(({ id, period, priceText }) => (
                  <RadioRow
                    key={id}
                    title={t(`period.${period}`)}
                    subtitle={t(`price.${period}`, { price: priceText })}
                    value={id === plan?.id}
                    onChange={() => choose(id)}
                  />
                ))}
              </RowGroup>
            )}
            {(instructions !== null || plans.length === 0) && (
              <Banner
                message={
                  instructions ??
                  (seller === 'store' ? t('buyOnPhone') : t('askOperator', { email: me.email }))
                }
              />
            )}
            <Button
              kind="text"
              label={t('restore')}
              loading={checkout.isPending && checkout.variables === null}
              disabled={checkout.isPending}
              onPress={() => run(null)}
            />
          </Column>
        )}
      </QueryView>
      <Benefits first={limit} />
      <LegalLinks />
    </Screen>
  );
}
