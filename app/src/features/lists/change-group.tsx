import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import { sparesOf, type CopiesChange } from '@sticker-trade/core/inventory/copies';
import type { ChangeKind } from '@sticker-trade/core/lists/preview';
import { stickerLines } from '@sticker-trade/core/lists/write-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/ui/card';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { CheckboxRow } from '@/ui/toggle-rows';
import { FewAtFirst } from './few-at-first';

interface ChangeGroupProps {
  kind: ChangeKind;
  catalog: Catalog;
  changes: readonly CopiesChange[];
  included: boolean;
  onInclude: (included: boolean) => void;
}

/** The changes of one kind, which are taken or left together. */
export function ChangeGroup({
  kind,
  catalog,
  changes,
  included,
  onInclude,
}: ChangeGroupProps): ReactElement {
  const { t } = useTranslation('lists');
  const byId = new Map(changes.map((change) => [change.stickerId, change]));
  const stickers = catalog.stickers.filter(({ id }) => byId.has(id));
  const spares = (id: string, when: 'before' | 'after'): number =>
    sparesOf(byId.get(id)?.[when] ?? 0);
  const withSpares = stickers.filter(({ id }) => spares(id, 'after') > 0);
  const lines =
    kind === 'added' || kind === 'cleared'
      ? stickerLines(stickers)
      : stickers.map(({ id, number }) =>
          t('changes.spares', { number, before: spares(id, 'before'), after: spares(id, 'after') }),
        );
  const list = (items: string[]): ReactElement => (
    <FewAtFirst items={items} first={4}>
      {(line) => (
        <Text key={line} variant="small" color="quiet">
          {line}
        </Text>
      )}
    </FewAtFirst>
  );
  return (
    <RowGroup>
      <CheckboxRow
        title={t(`changes.${kind}`, { count: changes.length })}
        value={included}
        onChange={onInclude}
      />
      <Column gap="xs" style={{ padding: SPACE.lg }}>
        {list(lines)}
      </Column>
      {kind === 'added' && withSpares.length > 0 && (
        <Column gap="xs" style={{ padding: SPACE.lg }}>
          <Text variant="label" color="spare">
            {t('changes.withSpares', { count: withSpares.length })}
          </Text>
          {list(stickerLines(withSpares, (id) => spares(id, 'after')))}
        </Column>
      )}
    </RowGroup>
  );
}
