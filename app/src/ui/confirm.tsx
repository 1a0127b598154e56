import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

const useQuestion = create<{ open?: Question & { resolve: (yes: boolean) => void } }>(() => ({}));

function answer(yes: boolean): void {
  useQuestion.getState().open?.resolve(yes);
  useQuestion.setState({ open: undefined });
}

/** Asks, and resolves to whether the person agreed. `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  return new Promise((resolve) => useQuestion.setState({ open: { ...question, resolve } }));
}

export function ConfirmOutlet(): ReactElement | null {
  const { t } = useTranslation();
  const { open } = useQuestion();
  if (!open) return null;
  return (
    <Sheet
      visible
      title={open.title}
      onDismiss={() => answer(false)}
      footer={
        <>
          <Button
            kind={open.danger ? 'danger' : 'primary'}
            label={open.confirmLabel}
            onPress={() => answer(true)}
          />
          <Button
            kind="outline"
            label={open.cancelLabel ?? t('cancel')}
            onPress={() => answer(false)}
          />
        </>
      }
    >
      {open.message ? <Text color="quiet">{open.message}</Text> : null}
    </Sheet>
  );
}
