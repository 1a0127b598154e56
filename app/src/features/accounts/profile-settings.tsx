import type { ProfileChange } from '@sticker-trade/core/accounts/profile';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { wordError } from '@/features/moderation/word-error';
import { Button } from '@/ui/button';
import { RowGroup, Section } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { CheckboxRow } from '@/ui/toggle-rows';
import { isDisplayName, NameField } from './name-field';
import { useMe, useUpdateMe } from './use-me';
import { ZoneSearch } from './zone-search';

export function ProfileSettings(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const me = useMe();
  const update = useUpdateMe();
  const [editing, setEditing] = useState<'name' | 'zone'>();
  const [name, setName] = useState(me.displayName);
  const [tried, setTried] = useState(false);

  const close = (): void => setEditing(undefined);
  const save = (change: ProfileChange): void => update.mutate(change, { onSuccess: close });
  const saveName = (): void => {
    setTried(true);
    if (isDisplayName(name)) save({ displayName: name });
  };
  const adult = (update.isPending ? update.variables.adult : undefined) ?? me.adult;

  return (
    <Section title={t('common:tabs.profile')}>
      <RowGroup>
        <ListRow
          icon={UserRound}
          title={t('name.label')}
          subtitle={me.displayName}
          onPress={() => setEditing('name')}
        />
        <ListRow
          icon={MapPin}
          title={t('zone.title')}
          subtitle={me.zoneLabel ?? ''}
          onPress={() => setEditing('zone')}
        />
        <CheckboxRow
          title={t('adult.box')}
          subtitle={t('adult.hint')}
          value={adult}
          onChange={(ticked) => save({ adult: ticked })}
        />
      </RowGroup>
      <Sheet
        visible={editing === 'name'}
        title={t('name.change')}
        onDismiss={close}
        footer={<Button label={t('common:save')} loading={update.isPending} onPress={saveName} />}
      >
        <NameField
          value={name}
          onChangeText={setName}
          onSubmitEditing={saveName}
          checked={tried}
          error={wordError(update.error)}
          autoFocus
        />
      </Sheet>
      <Sheet visible={editing === 'zone'} title={t('zone.changeTitle')} onDismiss={close}>
        <ZoneSearch autoFocus onPick={(zone) => save({ zoneId: zone.id })} />
      </Sheet>
    </Section>
  );
}
