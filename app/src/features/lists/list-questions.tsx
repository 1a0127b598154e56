import { LIST_NAMES } from '@sticker-trade/core/lists/reading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup, Section } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RadioRow } from '@/ui/toggle-rows';
import { FewAtFirst } from './few-at-first';
import type { Reading } from './use-reading';

function Conflicts({ reading, answers, answer, unanswered }: Reading): ReactElement | null {
  const { t } = useTranslation('lists');
  const conflicts = new Map(
    [...unanswered.unread, ...reading.unread].flatMap(({ stickerId, text }) =>
      stickerId ? [[stickerId, text] as const] : [],
    ),
  );
  if (conflicts.size === 0) return null;
  return (
    <Section title={t('ask.conflicts')}>
      <Card>
        <FewAtFirst items={[...conflicts]} first={5}>
          {([id, number]) => (
            <Row key={id} wrap role="group" aria-label={number}>
              <Text variant="heading" style={{ flexGrow: 1 }}>
                {number}
              </Text>
              {[true, false].map((isMissing) => (
                <Chip
                  key={String(isMissing)}
                  label={t(isMissing ? 'ask.isMissing' : 'ask.isThere')}
                  selected={answers.isMissing?.get(id) === isMissing}
                  onPress={() =>
                    answer({ isMissing: new Map(answers.isMissing).set(id, isMissing) })
                  }
                />
              ))}
            </Row>
          )}
        </FewAtFirst>
      </Card>
    </Section>
  );
}

function NotUnderstood({ reading }: Reading): ReactElement | null {
  const { t } = useTranslation('lists');
  const unread = reading.unread.flatMap(({ reason, ...piece }) =>
    reason === 'no-heading' || reason === 'both-lists' ? [] : [{ reason, ...piece }],
  );
  if (unread.length === 0) return null;
  return (
    <Section title={t('unread.title', { count: unread.length })}>
      <Card>
        <FewAtFirst items={unread} first={3}>
          {({ text, reason, line }, at) => (
            <Column key={at} gap="none">
              <Text variant="strong" numberOfLines={3}>
                {text}
              </Text>
              <Text variant="small" color="quiet">
                {(line ? t('unread.line', { line }) : '') + t(`unread.${reason}`)}
              </Text>
            </Column>
          )}
        </FewAtFirst>
      </Card>
    </Section>
  );
}

function WhichList({ unanswered, answers, answer }: Reading): ReactElement | null {
  const { t } = useTranslation('lists');
  const pieces = unanswered.unread.filter(({ reason }) => reason === 'no-heading');
  if (pieces.length === 0) return null;
  return (
    <Section title={t('ask.heading')}>
      <Card>
        <FewAtFirst items={pieces} first={3}>
          {({ text }, at) => (
            <Text key={at} variant="strong" numberOfLines={3}>
              {text}
            </Text>
          )}
        </FewAtFirst>
      </Card>
      <RowGroup role="radiogroup" aria-label={t('ask.heading')}>
        {LIST_NAMES.map((heading) => (
          <RadioRow
            key={heading}
            title={t(`ask.${heading}`)}
            value={answers.heading === heading}
            onChange={() => answer({ heading })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** What the list leaves open, and everything in it that was not understood. */
export function ListQuestions(props: Reading): ReactElement {
  return (
    <>
      <WhichList {...props} />
      <Conflicts {...props} />
      <NotUnderstood {...props} />
    </>
  );
}
