import type { ChatDetail } from '@sticker-trade/core/chats/chat';
import type { TradeOffer } from '@sticker-trade/core/offers/offer';
import {
  AGREED_STATUSES,
  statusAfter,
  type OfferAction,
} from '@sticker-trade/core/offers/transitions';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { useMe } from '@/features/accounts/use-me';
import { usePlanGate } from '@/features/accounts/use-plan-gate';
import { i18n } from '@/i18n/i18n';
import type { Action } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import type { MenuItem } from '@/ui/menu';
import type { OfferStep } from './use-offer';

export function confirmCompletion(): Promise<boolean> {
  return confirm({
    title: i18n.t('offers:confirmComplete.title'),
    message: i18n.t('offers:confirmComplete.message'),
    confirmLabel: i18n.t('offers:confirmComplete.yes'),
    cancelLabel: i18n.t('offers:confirmComplete.no'),
  });
}

interface OfferActions {
  main: Action | false;
  second: Action | false;
  more: MenuItem[];
}

/** The steps that the transition table leaves open to me, most likely first. */
export function useOfferActions(
  chat: ChatDetail,
  offer: TradeOffer,
  take: (step: OfferStep) => void,
): OfferActions {
  const { t } = useTranslation('offers');
  const myId = useMe().id;
  const gate = usePlanGate();
  const may = (action: OfferAction): boolean => statusAfter(offer, action, myId) !== null;
  const open = (screen: string) => (): void => router.push(`/offers/${offer.id}/${screen}`);
  const compose = (): void =>
    router.push({ pathname: `/chats/${chat.id}/compose`, params: { offerId: offer.id } });
  const agreed = AGREED_STATUSES.includes(offer.status);

  async function cancel(): Promise<void> {
    const sure = await confirm({
      title: t('confirmCancel.title'),
      message: t('confirmCancel.message'),
      confirmLabel: t('action.cancel'),
      cancelLabel: t('confirmCancel.keep'),
      danger: true,
    });
    if (sure) take('cancel');
  }

  const main = [
    may('accept') && { label: t('action.accept'), onPress: () => take('accept') },
    may('complete') &&
      !offer.completedBy.includes(myId) && {
        label: t('action.complete'),
        onPress: () => void confirmCompletion().then((done) => done && take('complete')),
      },
    offer.status === 'completed' && {
      label: t('action.rate', { name: chat.partner.displayName }),
      onPress: open('rate'),
    },
  ];
  const second = [
    may('counter') && { label: t('action.counter'), onPress: compose },
    may('cancel') && !agreed && { label: t('action.withdraw'), onPress: () => take('cancel') },
    agreed && { label: t('action.checklist'), onPress: open('checklist') },
  ];
  const more = [
    may('reserve') &&
      chat.status === 'open' && {
        label: t('action.reserve'),
        subtitle: t('reserve.effect'),
        icon: Lock,
        onPress: () => gate.pass('reservations') && open('reserve')(),
      },
    may('release') && {
      label: t('action.release'),
      icon: LockOpen,
      onPress: () => take('release'),
    },
    agreed &&
      chat.status === 'open' && {
        label: t('action.change'),
        icon: ArrowLeftRight,
        onPress: compose,
      },
    may('decline') && {
      label: t('action.decline'),
      icon: CircleX,
      danger: true,
      onPress: () => take('decline'),
    },
    agreed && {
      label: t('action.cancel'),
      icon: CircleX,
      danger: true,
      onPress: () => void cancel(),
    },
  ];
  return {
    main: main.find(Boolean) ?? false,
    second: second.find(Boolean) ?? false,
    more: more.filter((item) => item !== false),
  };
}
