import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import { numberKey } from '@sticker-trade/core/catalogs/sticker-number';
import { stickerSearch } from '@sticker-trade/core/inventory/search';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { RowGroup } from '@/ui/card';
import { Field } from '@/ui/field';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';

const SUGGESTIONS = 3;

interface CodeFieldProps {
  catalog: Catalog;
  label: string;
  autoFocus?: boolean;
  onPick: (stickerId: string) => void;
  /** Shown until something is typed. */
  children?: ReactNode;
}

/** Finds one sticker by its code or its player. Enter takes the match when there is only one. */
export function CodeField({
  catalog,
  label,
  autoFocus,
  onPick,
  children,
}: CodeFieldProps): ReactElement {
  const { t } = useTranslation('scan');
  const { stickerName } = useCatalogNames();
  const search = useMemo(() => stickerSearch(catalog), [catalog]);
  const [text, setText] = useState('');
  const typed = text.trim() !== '';
  const exact = catalog.stickers.find(({ number }) => numberKey(number) === numberKey(text));
  const matches = exact ? [exact] : search(text);
  const [first, second] = matches;
  const tooMany = typed && matches.length > SUGGESTIONS;

  return (
    <Column gap="sm">
      <Field
        label={label}
        value={text}
        placeholder={catalog.stickers[Math.min(10, catalog.stickers.length - 1)]?.number}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        error={typed && !first ? t('unknownCode') : undefined}
        hint={tooMany ? t('keepTyping', { count: matches.length }) : undefined}
        onChangeText={setText}
        onSubmitEditing={() => first && !second && onPick(first.id)}
      />
      {!typed && children}
      {typed && first && !tooMany && (
        <RowGroup>
          {matches.map((sticker) => (
            <ListRow
              key={sticker.id}
              title={sticker.number}
              subtitle={stickerName(sticker)}
              onPress={() => onPick(sticker.id)}
            />
          ))}
        </RowGroup>
      )}
    </Column>
  );
}
