import type { CodeSent } from '@sticker-trade/core/accounts/sign-in';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { currentLanguage } from '@/i18n/i18n';
import { json } from '@/platform/api';
import { accountsApi } from './accounts-api';

export interface SentCode extends CodeSent {
  email: string;
}

export function useSendCode(
  onSent: (sent: SentCode) => void,
): UseMutationResult<CodeSent, Error, string> {
  return useMutation({
    mutationFn: (email) =>
      json(accountsApi.auth.email.start.$post({ json: { email, language: currentLanguage() } })),
    onSuccess: (sent, email) => onSent({ ...sent, email }),
    meta: { inlineError: true },
  });
}
