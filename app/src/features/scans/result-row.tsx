import type { Sticker } from '@sticker-trade/core/catalogs/catalog';
import { bestCopy } from '@sticker-trade/core/scan/confirmation';
import { SURE } from '@sticker-trade/core/scan/reading';
import type { ReviewRow, Verdict } from '@sticker-trade/core/scan/review';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { Tag } from '@/ui/badges';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { StickerTile } from '@/ui/sticker-tile';
import { Text } from '@/ui/text';
import { SPACE, TARGET } from '@/ui/theme';
import { CheckMark } from '@/ui/toggle-rows';
import { Touchable } from '@/ui/touchable';
import { Crop, type ScanPhoto } from './outlined-photo';

const VERDICTS: readonly Verdict[] = ['owned', 'duplicate', 'reject'];
const PICTURE = { width: 52, height: 68 };

interface ResultRowProps {
  row: ReviewRow;
  sticker: Sticker;
  photo: ScanPhoto | null;
  onVerdict: (verdict: Verdict) => void;
  onEdit: () => void;
}

export function ResultRow({
  row,
  sticker,
  photo,
  onVerdict,
  onEdit,
}: ResultRowProps): ReactElement {
  const { t } = useTranslation('scan');
  const name = useCatalogNames().stickerName(sticker);
  const { number } = sticker;
  const { confidence, verdict, before, after, seen } = row;
  const copy = bestCopy(row.results);
  const kept = verdict !== 'reject';
  const count = t('copies', { count: after });

  return (
    <Card role="group" aria-label={number} style={styles.card}>
      <Row gap="xs">
        <Touchable
          role="checkbox"
          aria-checked={kept}
          style={styles.summary}
          onPress={() => onVerdict(kept ? 'reject' : row.suggested)}
        >
          <CheckMark checked={kept} />
          <View aria-hidden style={styles.picture}>
            {photo && copy ? (
              <Crop photo={photo} outline={copy.outline} {...PICTURE} />
            ) : (
              <StickerTile sticker={sticker} copies={1} width={PICTURE.width} />
            )}
          </View>
          <Column gap="xs" grow>
            <Text variant="heading">
              {number}
              {name ? <Text variant="small" color="quiet">{`  ${name}`}</Text> : null}
            </Text>
            <Row gap="xs" wrap>
              <Tag tone={before ? 'spare' : 'primary'} label={t(before ? 'haveIt' : 'new')} />
              {confidence === null ? (
                <Tag label={t('typed')} />
              ) : (
                <Tag
                  tone={confidence < SURE ? 'gold' : 'neutral'}
                  label={t('confidence', { percent: Math.floor(100 * confidence) })}
                />
              )}
              {seen > 1 && <Tag label={t('seen', { count: seen })} />}
            </Row>
          </Column>
        </Touchable>
        <Touchable
          aria-label={t('edit', { number, result: count })}
          style={styles.count}
          onPress={onEdit}
        >
          <Text variant="title" color={after > 1 ? 'spare' : 'ink'}>{`×${after}`}</Text>
          <Icon icon={Pencil} size={16} color="primary" />
        </Touchable>
      </Row>
      <Segmented
        label={t('keepAs', { number })}
        value={verdict}
        options={VERDICTS.map((value) => ({ value, label: t(`verdict.${value}`) }))}
        onChange={onVerdict}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.sm, gap: SPACE.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.xs,
  },
  picture: { ...PICTURE, alignItems: 'center', justifyContent: 'center' },
  count: { minWidth: TARGET, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
