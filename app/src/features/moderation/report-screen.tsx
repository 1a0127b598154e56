import { SIZE_LIMITS } from '@sticker-trade/core/limits/limits';
import {
  REPORT_REASONS,
  reportNoteSchema,
  reportSubjectSchema,
  type ReportReason,
  type ReportSubject,
} from '@sticker-trade/core/moderation/report';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { formatNumber } from '@/i18n/format';
import { Banner, OfflineBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { RowGroup, Section } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Field } from '@/ui/field';
import { goBack, Screen } from '@/ui/screen';
import { CheckboxRow, RadioRow } from '@/ui/toggle-rows';
import { useReport } from './use-report';

export function ReportScreen(): ReactElement {
  const subject = v.safeParse(reportSubjectSchema, useLocalSearchParams());
  return subject.success ? <ReportForm {...subject.output} /> : <NotFoundScreen />;
}

function ReportForm({ kind, id }: ReportSubject): ReactElement {
  const { t } = useTranslation('safety');
  const report = useReport();
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState('');
  const [block, setBlock] = useState(false);
  const noteFits = v.is(reportNoteSchema, note);
  const copiesChat = kind !== 'listing' && kind !== 'rating';

  async function leave(): Promise<void> {
    const question = { title: t('report.leave'), confirmLabel: t('report.discard'), danger: true };
    if (note.trim() === '' || (await confirm(question))) goBack();
  }

  return (
    <Screen
      title={t(`report.title.${kind}`)}
      width="form"
      back={() => void leave()}
      footer={
        <>
          <OfflineBanner />
          <Button
            label={t('report.send')}
            disabled={!reason || !noteFits}
            loading={report.isPending}
            onPress={() => reason && report.mutate({ kind, id, reason, note, block })}
          />
        </>
      }
    >
      <Section title={t('report.question')}>
        <RowGroup role="radiogroup" aria-label={t('report.question')}>
          {REPORT_REASONS.map((choice) => (
            <RadioRow
              key={choice}
              title={t(`report.reasons.${choice}`)}
              value={choice === reason}
              onChange={() => setReason(choice)}
            />
          ))}
        </RowGroup>
        {(reason === 'child-safety' || reason === 'harassment') && (
          <Banner tone="error" message={t('report.emergency')} />
        )}
      </Section>
      <RowGroup>
        <CheckboxRow title={t('report.block')} value={block} onChange={setBlock} />
      </RowGroup>
      <Field
        multiline
        label={t('report.note')}
        hint={t(copiesChat ? 'report.effectWithChat' : 'report.effect')}
        error={
          noteFits
            ? undefined
            : t('report.tooLong', { max: formatNumber(SIZE_LIMITS.reportNoteLength) })
        }
        style={{ minHeight: 96 }}
        value={note}
        onChangeText={setNote}
      />
    </Screen>
  );
}
