import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { reportFailedMutations } from '@/features/accounts/report-failure';
import { i18n } from '@/i18n/i18n';
import { queryClient } from '@/platform/query-client';
import { AppTheme } from '@/ui/app-theme';
import { ConfirmOutlet } from '@/ui/confirm';

export function Providers({ children }: { children: ReactNode }): ReactElement {
  useEffect(reportFailedMutations, []);
  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <AppTheme>
          {children}
          <ConfirmOutlet />
        </AppTheme>
      </QueryClientProvider>
    </I18nextProvider>
  );
}
