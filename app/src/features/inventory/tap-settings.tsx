import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup, Section } from '@/ui/card';
import { Divider } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';
import { RadioRow, SwitchRow } from '@/ui/toggle-rows';
import { TAP_MODES, useAlbumPreferences } from './album-preferences';

export function TapRows(): ReactElement {
  const { t } = useTranslation('album');
  const { locked, tapMode } = useAlbumPreferences();
  return (
    <>
      <SwitchRow
        icon={Lock}
        title={t('tap.lock')}
        subtitle={t('tap.lockHint')}
        value={locked}
        onChange={(value) => void useAlbumPreferences.setState({ locked: value })}
      />
      <Divider />
      <Text variant="label" color="quiet" style={styles.legend}>
        {t('tap.title')}
      </Text>
      <View role="radiogroup" aria-label={t('tap.title')}>
        {TAP_MODES.map((mode) => (
          <RadioRow
            key={mode}
            title={t(`tap.${mode}`)}
            value={mode === tapMode}
            onChange={() => void useAlbumPreferences.setState({ tapMode: mode })}
          />
        ))}
      </View>
    </>
  );
}

export function TapSettings(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('tabs.album')}>
      <RowGroup>
        <TapRows />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ legend: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg } });
