import { PLAN_LIMIT_NAMES, PLAN_LIMITS, type PlanLimit } from '@sticker-trade/core/plans/plans';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshMe, useMe } from '@/features/accounts/use-me';
import { LegalLinks } from '@/features/legal/legal-links';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { goBack, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { Benefits } from './benefits';
import { PlanChoice } from './plan-choice';
import { ProHero } from './pro-hero';
import { ProStatus } from './pro-status';
import { useCheckout, useShop } from './use-billing';

function LimitMet({ limit }: { limit?: PlanLimit }): ReactElement {
  const { t } = useTranslation('billing');
  const hasFreeWay = limit === 'scansPerMonth' || limit === 'openChats' || limit === 'activeAlbums';
  return (
    <Column testID="paywall">
      <ProHero
        title={limit ? t(`limits.${limit}`, PLAN_LIMITS[limit]) : t('pitch')}
        note={hasFreeWay ? t(`freeWays.${limit}`) : undefined}
      />
    </Column>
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
  // PRO may have come from the operator, or from another device, since the plan was saved.
  useEffect(() => void refreshMe(), []);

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
    <Screen title={t('title')} hero={<LimitMet limit={limit} />} footer={footer}>
      {outcome && outcome !== 'pro' && outcome !== 'cancelled' && (
        <Banner
          tone={outcome === 'storeFailed' ? 'error' : 'primary'}
          message={t(`outcome.${outcome}`)}
        />
      )}
      <QueryView query={shop}>
        {({ plans, seller, instructions }) => (
          <Column gap="sm">
            {plan && <PlanChoice plans={plans} chosenId={plan.id} onChoose={choose} />}
            {(instructions !== null || plans.length === 0) && (
              <Banner
                message={
                  instructions ??
                  (seller === 'store' ? t('buyOnPhone') : t('askOperator', { email: me.email }))
                }
              />
            )}
          </Column>
        )}
      </QueryView>
      <Benefits first={limit} />
      {shop.data && (
        <Button
          kind="text"
          label={t('restore')}
          loading={checkout.isPending && checkout.variables === null}
          disabled={checkout.isPending}
          onPress={() => run(null)}
        />
      )}
      <LegalLinks />
    </Screen>
  );
}
