import type { ReactElement } from 'react';
import { Column, Row } from '@/ui/layout';
import { StickerTile } from '@/ui/sticker-tile';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

/** PRO as a foil sticker, on the band. */
export function ProHero({ title, note }: { title: string; note?: string }): ReactElement {
  return (
    <Row gap="lg" wrap>
      <Column aria-hidden style={{ margin: SPACE.xs, transform: [{ rotate: '-5deg' }] }}>
        <StickerTile sticker={{ number: 'PRO', foil: true }} copies={1} width={72} />
      </Column>
      <Column gap="xs" basis={160}>
        <Text variant="title" color="onBand" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {note ? (
          <Text variant="small" color="onBandQuiet">
            {note}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
