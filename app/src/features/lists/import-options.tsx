import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/ui/banner';
import { RowGroup, Section } from '@/ui/card';
import { RadioRow, SwitchRow } from '@/ui/toggle-rows';
import type { Reading } from './use-reading';

const COUNT_MEANINGS = ['spares', 'total'] as const;

/** How counts and unlisted stickers were understood, with a choice where the list cannot tell. */
export function ImportOptions({ reading, answers, answer, unanswered }: Reading): ReactElement {
  const { t } = useTranslation('lists');
  const { format, counts, amounts } = reading;
  const isTyped = format === 'text' || format === 'figuritas-text';
  const canChoose = isTyped
    ? counts === 'spares' || answers.counts !== undefined
    : format === 'table' && counts !== null;
  const lacksCounts = !counts && [...amounts.values()].some(({ copies }) => copies > 1);
  return (
    <>
      {unanswered.rest ? (
        <Banner
          tone="neutral"
          message={t(unanswered.rest.copies > 0 ? 'rest.owned' : 'rest.missing')}
        />
      ) : (
        <RowGroup>
          <SwitchRow
            title={t('rest.offer')}
            subtitle={t('rest.offerHint')}
            value={answers.restIsOwned ?? false}
            onChange={(restIsOwned) => answer({ restIsOwned })}
          />
        </RowGroup>
      )}
      {canChoose && (
        <Section title={t('counts.question')}>
          <RowGroup role="radiogroup" aria-label={t('counts.question')}>
            {COUNT_MEANINGS.map((meaning) => (
              <RadioRow
                key={meaning}
                title={t(`counts.${meaning}Choice`)}
                value={(answers.counts ?? counts) === meaning}
                onChange={() => answer({ counts: meaning })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {counts && !canChoose && <Banner tone="neutral" message={t(`counts.${counts}`)} />}
      {lacksCounts && (
        <Banner
          tone="neutral"
          message={t(format.startsWith('figuritas') ? 'counts.useExportQr' : 'counts.none')}
        />
      )}
    </>
  );
}
