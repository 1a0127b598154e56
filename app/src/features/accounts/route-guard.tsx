import { useQuery } from '@tanstack/react-query';
import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useSessionStore } from '@/platform/session';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { meQuery } from './use-me';

const OPEN_ROUTES = /^(s\/|sign-in$|\+not-found$)/;

/** Leaves for a step that comes first, noting the address to return to. */
function Detour({ through }: { through: string }): ReactNode {
  const leftByChoice = useSessionStore((state) => state.leftByChoice);
  const [wanted] = useState(useUnstableGlobalHref());
  const params = leftByChoice || wanted === '/' ? {} : { next: wanted };
  return <Redirect href={{ pathname: through, params }} />;
}

/** Wraps every route, so that a new one is private unless it is named above. */
export function RouteGuard({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const me = useQuery({ ...meQuery, enabled: session !== null });

  if (OPEN_ROUTES.test(name)) return children;
  if (!session) return <Detour through="/sign-in" />;
  if (!me.data) {
    return (
      <Screen title={t('appName')} back={false}>
        <QueryView query={me}>{() => null}</QueryView>
      </Screen>
    );
  }
  if (me.data.zoneId === null && name !== 'profile-setup') {
    return <Detour through="/profile-setup" />;
  }
  return <Fragment key={session.userId}>{children}</Fragment>;
}
