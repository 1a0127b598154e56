import type { ReportSubject } from '@sticker-trade/core/moderation/report';
import { router } from 'expo-router';

export function openReport(subject: ReportSubject): void {
  router.push({ pathname: '/report', params: subject });
}
