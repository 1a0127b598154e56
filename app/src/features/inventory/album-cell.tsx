import type { Sticker } from '@sticker-trade/core/catalogs/catalog';
import { memo, type ReactElement } from 'react';
import { captionOf, type CatalogNames } from '@/features/catalogs/use-names';
import { StickerTile } from '@/ui/sticker-tile';
import { useCopies } from './use-inventory';

const LONG_PRESS = [{ name: 'longpress' }];

interface AlbumCellProps {
  albumId: string;
  sticker: Sticker;
  width: number;
  reserved: boolean;
  names: CatalogNames;
  onTap: (sticker: Sticker) => void;
  onEdit: (sticker: Sticker) => void;
}

/** Follows its own sticker's count, so a tap draws this cell again and no other. */
export const AlbumCell = memo(function AlbumCell({
  albumId,
  sticker,
  width,
  reserved,
  names,
  onTap,
  onEdit,
}: AlbumCellProps): ReactElement {
  const copies = useCopies(albumId, sticker.id);
  return (
    <StickerTile
      sticker={sticker}
      copies={copies}
      caption={captionOf(sticker)}
      label={names.stickerLabel(sticker, copies, reserved)}
      reserved={reserved}
      width={width}
      onPress={() => onTap(sticker)}
      onLongPress={() => onEdit(sticker)}
      accessibilityActions={LONG_PRESS}
      onAccessibilityAction={() => onEdit(sticker)}
    />
  );
});
