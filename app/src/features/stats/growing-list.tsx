import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';

const FIRST = 5;
const MORE = 50;

/** The head of a long list, with a button for more. */
export function GrowingList<Item>({
  items,
  children,
}: {
  items: readonly Item[];
  children: (item: Item) => ReactElement | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {shown < items.length && (
        <Button kind="text" label={t('showMore')} onPress={() => setShown(shown + MORE)} />
      )}
    </>
  );
}
