import type { Zone } from '@sticker-trade/core/zones/zone';
import { Redirect } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { wordError } from '@/features/moderation/word-error';
import { Button } from '@/ui/button';
import { RowGroup } from '@/ui/card';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { CheckboxRow } from '@/ui/toggle-rows';
import { isDisplayName, NameField } from './name-field';
import { useNextAddress } from './next-address';
import { signOut } from './sign-out';
import { useMe, useUpdateMe } from './use-me';
import { zoneLines, ZoneSearch } from './zone-search';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const me = useMe();
  const next = useNextAddress();
  const update = useUpdateMe();
  const [displayName, setDisplayName] = useState(me.displayName);
  const [zone, setZone] = useState<Zone>();
  const [adult, setAdult] = useState(false);
  const [tried, setTried] = useState(false);

  if (me.zoneId !== null)
    return <Redirect href={next?.match(/^\/(s\/|lists\/join)/) ? next : '/albums'} />;

  const submit = (): void => {
    setTried(true);
    if (zone && isDisplayName(displayName)) update.mutate({ displayName, zoneId: zone.id, adult });
  };

  return (
    <Screen
      title={t('setup.title')}
      subtitle={me.email}
      width="form"
      back={false}
      actions={[{ icon: LogOut, label: t('signOut.action'), onPress: () => void signOut() }]}
      footer={<Button label={t('common:continue')} loading={update.isPending} onPress={submit} />}
    >
      <NameField
        value={displayName}
        onChangeText={setDisplayName}
        checked={tried}
        error={wordError(update.error)}
      />
      {zone ? (
        <Column gap="xs">
          <Text variant="label">{t('zone.label')}</Text>
          <RowGroup>
            <ListRow
              {...zoneLines(zone.label)}
              icon={MapPinCheck}
              right={
                <Button
                  compact
                  kind="text"
                  label={t('zone.change')}
                  onPress={() => setZone(undefined)}
                />
              }
            />
          </RowGroup>
        </Column>
      ) : (
        <ZoneSearch onPick={setZone} error={tried ? t('zone.required') : undefined} />
      )}
      <Column gap="xs">
        <RowGroup>
          <CheckboxRow title={t('adult.box')} value={adult} onChange={setAdult} />
        </RowGroup>
        <Text variant="small" color="quiet">
          {t('adult.hint')}
        </Text>
      </Column>
    </Screen>
  );
}
