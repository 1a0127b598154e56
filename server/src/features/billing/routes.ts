import { Hono } from 'hono';
import {
  entitlementSchema,
  planListSchema,
  purchaseSchema,
  type Entitlement,
} from '@sticker-trade/core/billing/billing';
import { doneSchema } from '@sticker-trade/core/wire/fields';
import { callerOf, type Call, type Env } from '../../platform/http/request';
import { body, route } from '../../platform/http/route';
import { writeAfter, writePublic } from '../../platform/http/write';
import type { Billing } from './billing';
import { localBilling } from './local-billing';
import { revenueCatAccount, revenueCatBilling } from './revenuecat-billing';
import { webhookSchema } from './revenuecat-client';
import { fromRevenueCat, takeWebhook } from './webhook';

function billingOf(c: Call): Billing {
  const account = revenueCatAccount(c.var.context.settings);
  return account ? revenueCatBilling(account) : localBilling;
}

export const billingRoutes = new Hono<Env>()
  .get(
    '/billing/plans',
    route({ summary: 'How PRO is sold here', access: 'signed-in', reply: planListSchema }),
    async (c) => {
      const instructions = c.var.context.settings.PRO_INSTRUCTIONS ?? null;
      return c.json({ ...(await billingOf(c).plans(callerOf(c))), instructions });
    },
  )
  .get(
    '/billing/entitlement',
    route({ summary: 'My plan', access: 'signed-in', reply: entitlementSchema }),
    async (c) => c.json(await billingOf(c).entitlement(callerOf(c))),
  )
  .post(
    '/billing/purchase',
    route({
      summary: 'Make a test purchase, or confirm one made in a store',
      access: 'signed-in',
      reply: entitlementSchema,
    }),
    body(purchaseSchema),
    async (c) => {
      const { planId } = c.req.valid('json');
      return c.json(
        await writeAfter<Entitlement>(c, (caller, commit) =>
          billingOf(c).purchase(caller, planId, commit),
        ),
      );
    },
  )
  .post(
    '/billing/restore',
    route({ summary: 'Restore purchases', access: 'signed-in', reply: entitlementSchema }),
    async (c) =>
      c.json(
        await writeAfter<Entitlement>(c, (caller, commit) => billingOf(c).restore(caller, commit)),
      ),
  )
  .post(
    '/billing/revenuecat',
    route({ summary: "RevenueCat's webhook", access: 'public', reply: doneSchema }),
    fromRevenueCat,
    body(webhookSchema),
    async (c) => c.json(await writePublic(c, (scope) => takeWebhook(scope, c.req.valid('json')))),
  );

export type BillingRoutes = typeof billingRoutes;
