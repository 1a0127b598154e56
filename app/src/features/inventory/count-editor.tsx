import type { Sticker } from '@sticker-trade/core/catalogs/catalog';
import { MAX_COPIES, sparesOf } from '@sticker-trade/core/inventory/copies';
import { router } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePlanGate } from '@/features/accounts/use-plan-gate';
import { captionOf, useCatalogNames } from '@/features/catalogs/use-names';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Stepper } from '@/ui/stepper';
import { StickerTile } from '@/ui/sticker-tile';
import { Text } from '@/ui/text';
import { DISPLAY_FONT, SPACE } from '@/ui/theme';
import { useCopies } from './use-inventory';

interface CountEditorProps {
  albumId: string;
  sticker: Sticker;
  reserved: boolean;
  onSave: (sticker: Sticker, copies: number) => Promise<unknown>;
  onClose: () => void;
}

export function CountEditor({
  albumId,
  sticker,
  reserved,
  onSave,
  onClose,
}: CountEditorProps): ReactElement {
  const { t } = useTranslation(['album', 'common']);
  const { stickerName, stickerLabel } = useCatalogNames();
  const gate = usePlanGate();
  const saved = useCopies(albumId, sticker.id);
  const [typed, setTyped] = useState<string>();
  const copies = typed === undefined ? saved : Number(typed) + 1;

  const finish = (count: number): Promise<unknown> => {
    onClose();
    return onSave(sticker, count);
  };
  const sell = async (): Promise<void> => {
    await finish(copies);
    if (!gate.pass('listings')) return;
    router.push({ pathname: '/listings/new', params: { stickerId: sticker.id } });
  };

  return (
    <Sheet
      visible
      title={[sticker.number, stickerName(sticker)].filter(Boolean).join(' · ')}
      // A count that was set is kept however the sheet closes: Undo is the way back.
      onDismiss={() => void finish(copies)}
      footer={
        <>
          <Button
            label={copies === 0 ? t('editor.markOwned') : t('common:save')}
            onPress={() => void finish(Math.max(1, copies))}
          />
          {copies > 0 && (
            <Row wrap>
              <Button
                kind="outline"
                label={t('editor.markMissing')}
                onPress={() => void finish(0)}
                style={styles.half}
              />
              {copies > 1 && (
                <Button
                  kind="gold"
                  icon={Tag}
                  label={t('editor.sell')}
                  onPress={() => void sell()}
                  style={styles.half}
                />
              )}
            </Row>
          )}
        </>
      }
    >
      <Row gap="xl" wrap style={styles.body}>
        <StickerTile
          {...{ sticker, copies, reserved }}
          caption={captionOf(sticker)}
          label={stickerLabel(sticker, copies)}
          width={96}
        />
        <Column gap="xs" style={styles.count}>
          <Text variant="label" aria-hidden>
            {t('editor.spares')}
          </Text>
          <Stepper
            label={t('editor.spares')}
            value={sparesOf(copies)}
            min={0}
            max={sparesOf(MAX_COPIES)}
            onChange={(spares) => setTyped(String(spares))}
          >
            <View style={styles.field}>
              <Field
                hideLabel
                label={t('editor.spares')}
                value={typed ?? String(sparesOf(saved))}
                onChangeText={(text) => setTyped(text.replace(/\D/g, ''))}
                onSubmitEditing={() => void finish(copies)}
                inputMode="numeric"
                maxLength={2}
                selectTextOnFocus
                style={styles.figure}
              />
            </View>
          </Stepper>
          <Text variant="small" color="quiet">
            {reserved ? t('editor.reserved') : t('editor.hint')}
          </Text>
        </Column>
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: SPACE.sm },
  count: { flexGrow: 1, flexBasis: 180 },
  field: { flex: 1 },
  figure: { padding: 0, textAlign: 'center', fontFamily: DISPLAY_FONT, fontSize: 28 },
  half: { flexGrow: 1 },
});
