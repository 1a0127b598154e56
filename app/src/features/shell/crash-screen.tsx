import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { restart } from '@/platform/installation';
import { ErrorState } from '@/ui/states';
import { useColors } from '@/ui/theme';
import { Providers } from './providers';

function Page({ children }: { children: ReactNode }): ReactElement {
  return <View style={{ flex: 1, backgroundColor: useColors().paper }}>{children}</View>;
}

/** Stands in for the whole app, its providers included, after a screen has thrown. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Providers>
      <Page>
        <ErrorState error={error} onRetry={() => restart(retry)} />
      </Page>
    </Providers>
  );
}
