import { CODE_DIGITS, CODE_LIFETIME_MS } from '@sticker-trade/core/accounts/sign-in';
import { MINUTE } from '@sticker-trade/core/limits/durations';
import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import Terminal from 'lucide-react-native/icons/terminal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { failureMessage } from '@/i18n/failure-message';
import { currentLanguage } from '@/i18n/i18n';
import { json, refusalOf } from '@/platform/api';
import { startSession } from '@/platform/session';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Column } from '@/ui/layout';
import { DISPLAY_FONT } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { accountsApi } from './accounts-api';
import { SignInFailure } from './sign-in-failure';
import { useSendCode, type SentCode } from './use-send-code';

export function CodeStep({
  sent: { email, delivery },
  onBack,
}: {
  sent: SentCode;
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation('accounts');
  const [code, setCode] = useState('');
  const verify = useMutation({
    mutationFn: async (typed: string) => {
      const body = { email, code: typed, language: currentLanguage() };
      await startSession(await json(accountsApi.auth.email.verify.$post({ json: body })));
    },
    meta: { inlineError: true },
  });
  const resend = useSendCode(() => {
    setCode('');
    verify.reset();
    toast(t('signIn.resent'));
  });
  const wrongCode = refusalOf(verify.error, 'wrong-code');

  const type = (text: string): void => {
    // A pasted code may come with spaces, or inside the mail's subject.
    const digits = text.replace(/\D/g, '').slice(0, CODE_DIGITS);
    if (digits === code || verify.isPending) return;
    setCode(digits);
    if (digits.length === CODE_DIGITS) verify.mutate(digits);
    else verify.reset();
  };

  return (
    <Column>
      <Banner
        icon={delivery === 'mail' ? Mail : Terminal}
        message={t(`signIn.sent.${delivery}`, { email })}
      />
      <Field
        label={t('signIn.code', { digits: CODE_DIGITS })}
        hint={t('signIn.codeHint', { minutes: CODE_LIFETIME_MS / MINUTE })}
        error={wrongCode && failureMessage(verify.error)}
        value={code}
        onChangeText={type}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <SignInFailure error={wrongCode ? null : verify.error} onRetry={() => verify.mutate(code)} />
      <SignInFailure error={resend.error} onRetry={() => resend.mutate(email)} />
      <Button
        label={t('signIn.submit')}
        disabled={code.length < CODE_DIGITS}
        loading={verify.isPending}
        onPress={() => verify.mutate(code)}
      />
      <Column gap="none">
        <Button
          kind="text"
          label={t('signIn.resend')}
          loading={resend.isPending}
          onPress={() => resend.mutate(email)}
        />
        <Button kind="text" label={t('signIn.otherEmail')} onPress={onBack} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: DISPLAY_FONT,
    fontSize: 32,
    letterSpacing: 12,
    textAlign: 'center',
    paddingVertical: 4,
  },
});
