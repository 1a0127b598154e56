import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SampleAccounts } from '@/features/demo/sample-accounts';
import { LegalLinks } from '@/features/legal/legal-links';
import { SuspendedNotice } from '@/features/moderation/suspended-notice';
import { usePreferences } from '@/platform/preferences';
import { useSessionStore } from '@/platform/session';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { LoadingState } from '@/ui/states';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { useNextAddress } from './next-address';
import { SignInHero } from './sign-in-hero';
import { meQuery } from './use-me';
import type { SentCode } from './use-send-code';

/** Leaves for Profile setup on a first sign-in, and otherwise for where the person was going. */
function Onward(): ReactElement {
  const me = useQuery(meQuery);
  const next = useNextAddress();
  const zoneId = me.data?.zoneId;
  useEffect(() => {
    if (zoneId === null)
      router.replace({ pathname: '/profile-setup', params: next ? { next } : {} });
    else if (zoneId) router.dismissTo(next ?? '/');
  }, [zoneId, next]);
  return <QueryView query={me}>{() => <LoadingState />}</QueryView>;
}

export function SignInScreen(): ReactElement {
  const { t, i18n } = useTranslation(['accounts', 'common']);
  const { session, suspended } = useSessionStore();
  const [email, setEmail] = useState('');
  const [sent, setSent] = useState<SentCode>();
  const switchLanguage = (): void =>
    void usePreferences.setState({ language: i18n.language === 'es' ? 'en' : 'es' });

  if (session) {
    return (
      <Screen title={t('common:appName')} back={false}>
        <Onward />
      </Screen>
    );
  }
  if (sent) {
    return (
      <Screen title={t('signIn.codeTitle')} width="form" back={() => setSent(undefined)}>
        <CodeStep sent={sent} onBack={() => setSent(undefined)} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('common:appName')}
      width="form"
      back={false}
      actions={[{ icon: Languages, label: t('signIn.otherLanguage'), onPress: switchLanguage }]}
      hero={<SignInHero />}
    >
      {suspended && <SuspendedNotice />}
      <SampleAccounts />
      <EmailStep email={email} onChange={setEmail} onSent={setSent} />
      <LegalLinks withConsent />
    </Screen>
  );
}
