import { emailSchema } from '@sticker-trade/core/accounts/sign-in';
import { useMutation } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { json } from '@/platform/api';
import { passkeysWork, signWithPasskey } from '@/platform/passkeys';
import { startSession } from '@/platform/session';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Column } from '@/ui/layout';
import { accountsApi } from './accounts-api';
import { SignInFailure } from './sign-in-failure';
import { useSendCode, type SentCode } from './use-send-code';

async function signInWithPasskey(): Promise<void> {
  const { options, verify } = accountsApi.auth.passkey;
  const assertion = await signWithPasskey(await json(options.$post()));
  if (assertion) await startSession(await json(verify.$post({ json: assertion })));
}

interface EmailStepProps {
  email: string;
  onChange: (email: string) => void;
  onSent: (sent: SentCode) => void;
}

export function EmailStep({ email, onChange, onSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation('accounts');
  const [tried, setTried] = useState(false);
  const sendCode = useSendCode(onSent);
  const passkey = useMutation({ mutationFn: signInWithPasskey, meta: { inlineError: true } });
  const parsed = v.safeParse(emailSchema, email);

  const submit = (): void => {
    setTried(true);
    passkey.reset();
    if (parsed.success && !sendCode.isPending) sendCode.mutate(parsed.output);
  };
  const tryPasskey = (): void => {
    sendCode.reset();
    passkey.mutate();
  };

  return (
    <Column>
      <Field
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        error={tried && !parsed.success ? t('signIn.badEmail') : undefined}
        value={email}
        onChangeText={onChange}
        onSubmitEditing={submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <SignInFailure error={sendCode.error} onRetry={submit} />
      <SignInFailure error={passkey.error} onRetry={tryPasskey} />
      <Button label={t('signIn.sendCode')} loading={sendCode.isPending} onPress={submit} />
      {passkeysWork() && (
        <Button
          kind="outline"
          icon={KeyRound}
          label={t('signIn.passkey')}
          loading={passkey.isPending}
          onPress={tryPasskey}
        />
      )}
    </Column>
  );
}
