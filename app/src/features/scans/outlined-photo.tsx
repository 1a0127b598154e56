import type { Media } from '@sticker-trade/core/photos/photo';
import { frameOf } from '@sticker-trade/core/scan/outline-frame';
import type { Outline } from '@sticker-trade/core/scan/reading';
import type { ReviewRow } from '@sticker-trade/core/scan/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Polygon } from 'react-native-svg';
import { Photo } from '@/features/photos/photo';
import { RADIUS, useColors } from '@/ui/theme';

export type ScanPhoto = Omit<Media, 'id'>;

/** The most of the window's height that the photo takes, so that the first result shows too. */
const HEIGHT_SHARE = 0.36;

/** The photo with each copy outlined: solid when it will be kept, dashed when not. */
export function OutlinedPhoto({
  photo: { url, width, height },
  rows,
}: {
  photo: ScanPhoto;
  rows: readonly ReviewRow[];
}): ReactElement {
  const { t } = useTranslation('scan');
  const colors = useColors();
  const aspectRatio = width / height;
  const maxWidth = useWindowDimensions().height * HEIGHT_SHARE * aspectRatio;
  const line = Math.max(width, height) / 130;
  const outlines = rows.flatMap(({ results, verdict }) =>
    results
      .flatMap(({ copies }) => copies)
      .map(({ outline }) => ({
        points: outline.map(({ x, y }) => `${x * width},${y * height}`).join(' '),
        kept: verdict !== 'reject',
      })),
  );
  return (
    <View style={[styles.whole, { aspectRatio, maxWidth }]}>
      <Photo url={url} label={t('yourPhoto')} fit="fill" style={StyleSheet.absoluteFill} />
      <Svg aria-hidden viewBox={`0 0 ${width} ${height}`} style={StyleSheet.absoluteFill}>
        {outlines.map(({ points, kept }, index) => (
          <G key={index} fill="none" strokeLinejoin="round">
            <Polygon points={points} stroke={colors.scrim} strokeWidth={1.8 * line} />
            <Polygon
              points={points}
              stroke={kept ? colors.gold : colors.white}
              strokeWidth={line}
              strokeDasharray={kept ? undefined : [2.5 * line, 2 * line]}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}

/** One copy, stood upright by turning the photo behind a small window, so it needs no request. */
export function Crop({
  photo,
  outline,
  width,
  height,
}: {
  photo: ScanPhoto;
  outline: Outline;
  width: number;
  height: number;
}): ReactElement {
  const frame = frameOf(outline, photo);
  const scale = Math.min(width / frame.width, height / frame.height);
  const window = { width: frame.width * scale, height: frame.height * scale };
  return (
    <View style={[styles.crop, window]}>
      <View style={[window, { transform: [{ rotate: `${-frame.angle}rad` }] }]}>
        <Photo
          url={photo.url}
          fit="fill"
          style={{
            position: 'absolute',
            left: window.width / 2 - frame.x * scale,
            top: window.height / 2 - frame.y * scale,
            width: photo.width * scale,
            height: photo.height * scale,
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%', alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.card },
  crop: { overflow: 'hidden', borderRadius: 4 },
});
