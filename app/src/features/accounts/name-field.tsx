import { displayNameSchema } from '@sticker-trade/core/accounts/profile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Field, type FieldProps } from '@/ui/field';

export function isDisplayName(name: string): boolean {
  return v.is(displayNameSchema, name);
}

interface NameFieldProps extends Omit<FieldProps, 'label'> {
  value: string;
  /** Turned on by the first try to save, so that nobody is corrected while still typing. */
  checked: boolean;
}

export function NameField({ checked, ...props }: NameFieldProps): ReactElement {
  const { t } = useTranslation('accounts');
  return (
    <Field
      {...props}
      label={t('name.label')}
      hint={t('name.hint')}
      error={checked && !isDisplayName(props.value) ? t('name.invalid') : props.error}
      autoComplete="nickname"
      autoCapitalize="words"
    />
  );
}
