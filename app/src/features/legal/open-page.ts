import { Linking } from 'react-native';
import { currentLanguage } from '@/i18n/i18n';
import { SERVER_ADDRESS } from '@/platform/server-address';

export const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** The server makes these pages, since only it knows who runs it. */
export function openLegalPage(page: (typeof LEGAL_PAGES)[number], anchor = ''): void {
  void Linking.openURL(`${SERVER_ADDRESS}/${page}?lang=${currentLanguage()}${anchor}`);
}
