import type { Sticker } from '@sticker-trade/core/catalogs/catalog';
import type { Size } from '@sticker-trade/core/photos/photo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { captionOf } from '@/features/catalogs/use-names';
import { Photo } from '@/features/photos/photo';
import { FOIL_KIT, sectionKit } from '@/ui/kits';
import { Text } from '@/ui/text';
import { DISPLAY_FONT, makeStyles } from '@/ui/theme';

interface SlotProps {
  sticker: Sticker;
  owned: boolean;
  url: string | undefined;
  size: Size;
}

/** A place on the page: empty with its printed number, or covered by the sticker. */
export function Slot({ sticker, owned, url, size }: SlotProps): ReactElement {
  const styles = useStyles();
  const unit = Math.min(size.width, size.height * 0.75);
  const [, code = '', digits = sticker.number] = /^(\D+?)[\s-]*(\d+)$/.exec(sticker.number) ?? [];
  const kit = sticker.foil ? FOIL_KIT : sectionKit(sticker.sectionCode);
  const line = (text: string | undefined, share: number): ReactElement | null =>
    text ? (
      <Text
        color="quiet"
        numberOfLines={1}
        allowFontScaling={false}
        style={{
          ...(owned && { color: kit.ink }),
          fontFamily: DISPLAY_FONT,
          fontSize: unit * share,
          lineHeight: unit * share * 1.15,
        }}
      >
        {text}
      </Text>
    ) : null;
  const print = (
    <View style={[styles.print, owned && { backgroundColor: kit.fill }]}>
      {line(code, 0.2)}
      {line(digits, digits.length > 3 ? 0.28 : 0.46)}
      {line(captionOf(sticker), 0.17)}
    </View>
  );
  if (!owned) return <View style={[size, styles.empty]}>{print}</View>;

  // Nobody sticks them in quite straight.
  const rotate = `${(((sticker.position * 7) % 5) - 2) * 0.5}deg`;
  return (
    <View style={[size, styles.stuck, { transform: [{ rotate }] }]}>
      {url ? <Photo url={url} fallback={print} style={StyleSheet.absoluteFill} /> : print}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  empty: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: 3,
    backgroundColor: colors.card,
  },
  stuck: {
    borderWidth: 2,
    borderColor: colors.white,
    borderRadius: 3,
    backgroundColor: colors.white,
    boxShadow: `0 1px 2px ${colors.scrim}`,
  },
  print: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
}));
