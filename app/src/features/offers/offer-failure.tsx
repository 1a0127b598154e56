import type { ShortSticker } from '@sticker-trade/core/offers/stock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useMe } from '@/features/accounts/use-me';
import { failureMessage } from '@/i18n/failure-message';
import { refusalOf } from '@/platform/api';
import { Banner } from '@/ui/banner';

const TEXTS = {
  'no-spare': { mine: 'short.mine', theirs: 'short.theirs' },
  reserved: { mine: 'short.reservedMine', theirs: 'short.reservedTheirs' },
} as const;

/** Why a step failed. A shortage names each sticker and its owner, and a plan limit has the Paywall. */
export function OfferFailure({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation('offers');
  const myId = useMe().id;
  if (!error || refusalOf(error, 'plan-limit')) return null;

  const groups = new Map<string, ShortSticker & { numbers: string }>();
  for (const short of refusalOf(error, 'stickers-short')?.stickers ?? []) {
    const key = short.reason + short.ownerId;
    const earlier = groups.get(key)?.numbers;
    groups.set(key, { ...short, numbers: earlier ? `${earlier}, ${short.number}` : short.number });
  }
  const sentences = [...groups.values()].map(({ reason, ownerId, ownerName: name, numbers }) =>
    t(TEXTS[reason][ownerId === myId ? 'mine' : 'theirs'], { name, numbers }),
  );
  return (
    <ScrollView style={{ flexGrow: 0, maxHeight: 128 }}>
      <Banner tone="error" message={sentences.join(' ') || failureMessage(error)} />
    </ScrollView>
  );
}
