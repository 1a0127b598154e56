import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { CheckboxRow } from '@/ui/toggle-rows';
import { useMe, useUpdateMe } from './use-me';

/** Wraps a whole social screen, and says why it is closed while the adult box is unticked. */
export function AdultGate({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation('accounts');
  const update = useUpdateMe();
  if (useMe().adult) return children;
  return (
    <Screen title={title}>
      <EmptyState icon={ShieldCheck} title={t('adult.title')} message={t('adult.why')}>
        <RowGroup style={{ alignSelf: 'stretch' }}>
          <CheckboxRow
            title={t('adult.box')}
            value={update.isPending}
            disabled={update.isPending}
            onChange={(adult) => update.mutate({ adult })}
          />
        </RowGroup>
      </EmptyState>
    </Screen>
  );
}
