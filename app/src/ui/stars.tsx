import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/i18n/format';
import { Tag } from './badges';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { SPACE } from './theme';
import { Touchable } from './touchable';

const STARS = [1, 2, 3, 4, 5];

/** "★ 4.8 (12)", or "New" for someone whom nobody has rated. */
export function Rating({ average, count }: { average: number; count: number }): ReactElement {
  const { t } = useTranslation();
  if (count === 0) return <Tag label={t('unrated')} />;
  const figure = formatNumber(average, 1);
  return (
    <Row gap="xs" accessible role="img" aria-label={t('rating', { average: figure, count })}>
      <Icon icon={Star} size={16} color="goldInk" fill="gold" />
      <Text variant="label">{figure}</Text>
      <Text variant="small" color="quiet">{`(${formatNumber(count)})`}</Text>
    </Row>
  );
}

/** Five stars to read or, with `onChange`, to choose from. */
export function Stars({
  value,
  onChange,
}: {
  value: number;
  onChange?: (stars: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const star = (place: number, size: number): ReactElement => (
    <Icon
      key={place}
      icon={Star}
      size={size}
      fill={place <= value ? 'gold' : undefined}
      color={place <= value ? 'goldInk' : 'outline'}
    />
  );
  if (!onChange) {
    return (
      <Row gap="none" accessible role="img" aria-label={t('stars', { count: value })}>
        {STARS.map((place) => star(place, 16))}
      </Row>
    );
  }
  return (
    <Row gap="none" justify="center" role="radiogroup" aria-label={t('chooseStars')}>
      {STARS.map((place) => (
        <Touchable
          key={place}
          role="radio"
          aria-checked={place === value}
          aria-label={t('stars', { count: place })}
          onPress={() => onChange(place)}
          style={{ padding: SPACE.sm }}
        >
          {star(place, 40)}
        </Touchable>
      ))}
    </Row>
  );
}
