import type { Sticker } from '@sticker-trade/core/catalogs/catalog';
import { sparesOf, type CopiesChange } from '@sticker-trade/core/inventory/copies';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { captionOf, useCatalogNames } from '@/features/catalogs/use-names';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { StickerTile } from '@/ui/sticker-tile';
import { Text } from '@/ui/text';
import { RADIUS, SPACE, useColors } from '@/ui/theme';
import { TONES } from '@/ui/tones';

export interface Opened {
  sticker: Sticker;
  change: CopiesChange;
}

/** Which pile the last sticker goes on, readable at arm's length. */
export function Verdict({ last, onUndo }: { last?: Opened; onUndo: () => void }): ReactElement {
  const { t } = useTranslation(['packets', 'common']);
  const { stickerName, stickerLabel } = useCatalogNames();
  const isNew = last?.change.before === 0;
  const { fill, ink } = TONES[last ? (isNew ? 'primary' : 'spare') : 'neutral'];
  return (
    <View role="status" style={[styles.card, { backgroundColor: useColors()[fill] }]}>
      {last ? (
        <>
          <StickerTile
            sticker={last.sticker}
            copies={last.change.after}
            caption={captionOf(last.sticker)}
            label={stickerLabel(last.sticker)}
            width={96}
          />
          <Column gap="none" grow align="flex-start">
            <Text variant="display" color={ink} maxFontSizeMultiplier={1.2}>
              {isNew ? t('new') : t('duplicate')}
            </Text>
            <Text variant="small" numberOfLines={2}>
              {[
                stickerName(last.sticker),
                !isNew && t('spares', { count: sparesOf(last.change.after) }),
              ]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <Button
              compact
              kind="outline"
              icon={Undo2}
              label={t('common:undo')}
              onPress={onUndo}
              style={styles.undo}
            />
          </Column>
        </>
      ) : (
        <Column align="center" grow>
          <Icon icon={PackageOpen} size={40} color="quiet" />
          <Text color="quiet" center>
            {t('intro')}
          </Text>
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 160,
    maxHeight: 320,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xl,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
  },
  undo: { marginTop: SPACE.sm },
});
