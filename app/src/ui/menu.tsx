import type { ReactElement, ReactNode } from 'react';
import type { Action } from './button';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface MenuItem extends Action {
  subtitle?: string;
  right?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
}

interface MenuProps {
  visible: boolean;
  title: string;
  /** `false` stands for an item that does not apply. */
  items: readonly (MenuItem | false)[];
  onDismiss: () => void;
}

/** A sheet of actions within reach of a thumb. It closes when one is chosen. */
export function Menu({ items, ...sheet }: MenuProps): ReactElement {
  return (
    <Sheet {...sheet} padded={false}>
      {items
        .filter((item) => item !== false)
        .map(({ label, onPress, ...row }) => (
          <ListRow
            key={label}
            {...row}
            title={label}
            chevron={false}
            onPress={() => {
              sheet.onDismiss();
              onPress();
            }}
          />
        ))}
    </Sheet>
  );
}
