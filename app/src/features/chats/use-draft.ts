import type { StoreApi } from 'zustand';
import { i18n } from '@/i18n/i18n';
import { savedStates } from '@/platform/saved-state';
import { useSession } from '@/platform/session';
import { toast } from '@/ui/toast';
import { useOutbox, type Unsent } from './outbox';

const drafts = savedStates('draft/', { text: '' });

interface Draft {
  store: StoreApi<{ text: string }>;
  send: () => void;
  /** Moves an unsent message back into the box. */
  takeBack: (message: Unsent) => void;
}

/** What is in a chat's message box. It survives a restart. */
export function useDraft(chatId: string): Draft {
  const outbox = useOutbox();
  const store = drafts(useSession(), chatId);
  const putBack = (body: string): void =>
    store.setState(({ text }) => ({ text: [body, text].filter(Boolean).join('\n') }));
  return {
    store,
    send() {
      const body = store.getState().text.trim();
      if (body === '') return;
      store.setState({ text: '' });
      outbox.add(chatId, body).catch(() => {
        putBack(body);
        toast(i18n.t('album:notSaved'));
      });
    },
    takeBack(message) {
      putBack(message.body);
      outbox.remove(message).catch(console.warn);
    },
  };
}
