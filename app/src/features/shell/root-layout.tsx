import { useQuery } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { RouteGuard } from '@/features/accounts/route-guard';
import { meQuery } from '@/features/accounts/use-me';
import { useSession } from '@/platform/session';
import { Background } from './background';
import { Providers } from './providers';
import { startApp } from './start-app';
import { UpdateNotice } from './update-notice';
import { watchSignOut } from './watch-sign-out';

void SplashScreen.preventAutoHideAsync();

function WhileSignedIn(): ReactElement | null {
  const session = useSession();
  const { data: me } = useQuery({ ...meQuery, enabled: session !== null });
  return session && me?.zoneId ? <Background key={session.userId} /> : null;
}

export function RootLayout(): ReactElement | null {
  const [started, setStarted] = useState(false);
  useEffect(() => {
    void startApp().then(() => {
      setStarted(true);
      SplashScreen.hide();
    });
  }, []);
  useEffect(watchSignOut, []);

  if (!started) return null;
  return (
    <Providers>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <RouteGuard name={route.name}>{children}</RouteGuard>
        )}
      />
      <WhileSignedIn />
      <UpdateNotice />
    </Providers>
  );
}
