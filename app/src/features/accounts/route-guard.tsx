import { useQuery } from '@tanstack/react-query';
import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionStore } from '@/platform/session';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { meQuery } from './use-me';

const OPEN_ROUTES = /^(s\/|sign-in$|\+not-found$)/;

/** Wraps every route, so that a new one is private unless it is named above. */
export function RouteGuard({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { session, leftByChoice } = useSessionStore();
  const me = useQuery({ ...meQuery, enabled: session !== null });
  const [wanted] = useState(useUnstableGlobalHref());
  const params = leftByChoice || wanted === '/' ? {} : { next: wanted };

  if (OPEN_ROUTES.test(name)) return children;
  if (!session) return <Redirect href={{ pathname: '/sign-in', params }} />;
  if (!me.data) {
    return (
      <Screen title={t('appName')} back={false}>
        <QueryView query={me}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (me.data.zoneId === null && name !== 'profile-setup') {
    return <Redirect href={{ pathname: '/profile-setup', params }} />;
  }
  return <Fragment key={session.userId}>{children}</Fragment>;
}
