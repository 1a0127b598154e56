import type { Catalog } from '@sticker-trade/core/catalogs/catalog';
import type { Collection } from '@sticker-trade/core/inventory/copies';
import { writeQr } from '@sticker-trade/core/lists/own-qr';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { toQR } from 'toqr';
import { RADIUS, useColors } from '@/ui/theme';

/** The margin, in squares, that the QR standard asks for. */
const QUIET_ZONE = 4;

function drawing(text: string): { side: number; path: string } {
  const squares = toQR(text);
  const size = Math.sqrt(squares.length);
  const path = Array.from(squares, (dark, at) =>
    dark ? `M${QUIET_ZONE + (at % size)} ${QUIET_ZONE + Math.floor(at / size)}h1v1h-1z` : '',
  ).join('');
  return { side: size + 2 * QUIET_ZONE, path };
}

/** A whole album as a code, black on white in either theme. */
export function AlbumQr({
  catalog,
  collection,
}: {
  catalog: Catalog;
  collection: Collection;
}): ReactElement {
  const { t } = useTranslation('lists');
  const { black, white } = useColors();
  const { side, path } = useMemo(
    () => drawing(writeQr(catalog, collection)),
    [catalog, collection],
  );
  return (
    <View accessible role="img" aria-label={t('qr.label')} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill={white} />
        <Path d={path} fill={black} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 380,
    aspectRatio: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
  },
});
