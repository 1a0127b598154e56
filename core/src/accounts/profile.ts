import * as v from 'valibot';
import { PLAN_LIMITS, PLANS } from '../plans/plans';
import { countSchema, idSchema, instantSchema, typedLine } from '../wire/fields';

export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEMES)[number];

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const displayNameSchema = typedLine(2, 30);

export const profileChangeSchema = v.partial(
  v.object({
    displayName: displayNameSchema,
    zoneId: idSchema,
    adult: v.boolean(),
    theme: v.picklist(THEMES),
    /** The language of mails and alerts. */
    language: v.picklist(LANGUAGES),
    alertsEnabled: v.boolean(),
    mailEnabled: v.boolean(),
    /** The saved radius for alerts. Null follows the plan's maximum. */
    radiusKm: v.nullable(v.pipe(countSchema, v.minValue(1), v.maxValue(PLAN_LIMITS.radiusKm.pro))),
  }),
);
export type ProfileChange = v.InferOutput<typeof profileChangeSchema>;

const reputationEntries = {
  /** 0 while `ratingCount` is 0, which the app shows as "New". */
  ratingAvg: v.number(),
  ratingCount: countSchema,
  completedTrades: countSchema,
  partnerCount: countSchema,
  verified: v.boolean(),
};

/** The signed-in person. Until Profile setup is done, the name is empty and the zone null. */
export const meSchema = v.object({
  id: v.string(),
  email: v.string(),
  displayName: v.string(),
  zoneId: v.nullable(v.string()),
  zoneLabel: v.nullable(v.string()),
  zoneLat: v.nullable(v.number()),
  zoneLng: v.nullable(v.number()),
  adult: v.boolean(),
  plan: v.picklist(PLANS),
  /** When PRO ends, or ended. Null when it has no end or was never had. */
  proUntil: v.nullable(instantSchema),
  ...reputationEntries,
  alertsEnabled: v.boolean(),
  mailEnabled: v.boolean(),
  radiusKm: countSchema,
  theme: v.picklist(THEMES),
  language: v.picklist(LANGUAGES),
  scansUsed: countSchema,
  createdAt: instantSchema,
});
export type Me = v.InferOutput<typeof meSchema>;

export const ACTIVITIES = ['today', 'this-week', 'this-month', 'away'] as const;
export type Activity = (typeof ACTIVITIES)[number];

/** All that anyone else ever sees of a person. A deleted one has only an id. */
export const collectorSchema = v.object({
  userId: v.string(),
  displayName: v.string(),
  zoneLabel: v.string(),
  ...reputationEntries,
  lastActive: v.picklist(ACTIVITIES),
  deleted: v.boolean(),
});
export type Collector = v.InferOutput<typeof collectorSchema>;
