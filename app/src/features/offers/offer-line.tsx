import type { TradeOffer } from '@sticker-trade/core/offers/offer';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/features/accounts/use-me';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useSides } from './offer-sides';
import { OfferSheet, StatusTag } from './offer-summary';
import { useStandingOffer } from './use-standing-offer';

/** An offer in a chat's history, collapsed to one line. The live one is pinned above in full. */
export function OfferLine({ offer: stored }: { offer: TradeOffer }): ReactElement {
  const { t } = useTranslation('offers');
  const { offer } = useStandingOffer(stored);
  const { give, get } = useSides(offer);
  const [open, setOpen] = useState(false);
  const alignSelf = offer.fromUserId === useMe().id ? 'flex-end' : 'flex-start';
  return (
    <>
      <Touchable style={[useStyles().line, { alignSelf }]} onPress={() => setOpen(true)}>
        <Icon icon={ArrowLeftRight} size={18} color="quiet" />
        <Text variant="small" style={{ flexShrink: 1 }}>
          {t('summary', { give: give.length, get: get.length })}
        </Text>
        <StatusTag status={offer.status} />
      </Touchable>
      {open && <OfferSheet offer={offer} onDismiss={() => setOpen(false)} />}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  line: {
    maxWidth: '100%',
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADIUS.card,
  },
}));
