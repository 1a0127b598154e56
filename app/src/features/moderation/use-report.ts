import type { FiledReport, NewReport, ReportKind } from '@sticker-trade/core/moderation/report';
import type { ReportRoutes } from '@sticker-trade/server/features/moderation/routes';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { apiClient, json } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { goBack } from '@/ui/screen';
import { toast } from '@/ui/toast';

const reportsApi = apiClient<ReportRoutes>();

/** Where to go when the block has hidden the screen that the report came from. */
const AFTER_BLOCK: Partial<Record<ReportKind, string>> = {
  collector: '/matches',
  chat: '/chats',
  message: '/chats',
  listing: '/market',
};

export function useReport(): UseMutationResult<FiledReport, Error, NewReport> {
  const { t } = useTranslation('safety');
  return useMutation({
    mutationFn: (report) => json(reportsApi.reports.$post({ json: report })),
    onSuccess: (_filed, { kind, block }) => {
      const tab = block && AFTER_BLOCK[kind];
      if (tab) router.dismissTo(tab);
      else goBack();
      toast(t(block ? 'report.sentAndBlocked' : 'report.sent'));
      if (block) void queryClient.invalidateQueries();
    },
  });
}
