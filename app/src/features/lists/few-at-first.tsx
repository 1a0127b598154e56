import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';

const STEP = 50;

interface FewAtFirstProps<Item> {
  items: readonly Item[];
  first: number;
  children: (item: Item, at: number) => ReactNode;
}

/** The start of a list that may be long, with a button for more. */
export function FewAtFirst<Item>({ items, first, children }: FewAtFirstProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button kind="text" compact label={t('showMore')} onPress={() => setShown(shown + STEP)} />
      )}
    </>
  );
}
