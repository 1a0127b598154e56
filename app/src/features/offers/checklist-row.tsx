import type { OfferSticker } from '@sticker-trade/core/offers/offer';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { IconButton } from '@/ui/icon-button';
import { Column } from '@/ui/layout';
import { StickerTile } from '@/ui/sticker-tile';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';
import { CheckboxRow } from '@/ui/toggle-rows';

export type Mark = 'handed' | 'absent';

interface ChecklistRowProps {
  sticker: OfferSticker;
  mark: Mark | undefined;
  /** The corrected swap goes without it. */
  leftOut: boolean;
  onToggle: (mark: Mark) => void;
}

export function ChecklistRow({
  sticker,
  mark,
  leftOut,
  onToggle,
}: ChecklistRowProps): ReactElement {
  const { t } = useTranslation('offers');
  const name = useCatalogNames().stickerName(sticker);
  const { number } = sticker;
  const absent = mark === 'absent';
  return (
    <View style={useStyles().row}>
      <Column grow>
        <CheckboxRow
          title={number}
          subtitle={leftOut ? t(absent ? 'checklist.absent' : 'checklist.leftOut') : name}
          value={mark === 'handed'}
          right={
            <View aria-hidden>
              <StickerTile sticker={sticker} copies={leftOut ? 0 : 1} width={40} />
            </View>
          }
          onChange={() => onToggle('handed')}
        />
      </Column>
      <IconButton
        icon={absent ? Undo2 : X}
        color={absent ? 'error' : 'quiet'}
        label={t(absent ? 'checklist.undoAbsent' : 'checklist.markAbsent', { number })}
        onPress={() => onToggle('absent')}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.xs,
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
