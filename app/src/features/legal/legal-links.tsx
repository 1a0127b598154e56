import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { LEGAL_PAGES, openLegalPage } from './open-page';

export function LegalLinks({ withConsent }: { withConsent?: boolean }): ReactElement {
  const { t } = useTranslation('safety');
  return (
    <Column gap="none">
      {withConsent && (
        <Text variant="small" color="quiet" center>
          {t('legal.consent')}
        </Text>
      )}
      <Row gap="none" justify="center" wrap>
        {LEGAL_PAGES.map((page) => (
          <Button
            key={page}
            compact
            kind="text"
            role="link"
            label={t(`legal.${page}`)}
            onPress={() => openLegalPage(page)}
          />
        ))}
      </Row>
    </Column>
  );
}
