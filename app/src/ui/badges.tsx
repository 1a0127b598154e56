import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { DISPLAY_FONT, makeStyles, RADIUS, SPACE, useColors } from './theme';
import { TONES, type Tone } from './tones';

/** A short status that cannot be tapped. */
export function Tag({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}): ReactElement {
  const { fill, ink } = TONES[tone];
  return (
    <View style={[useStyles().tag, { backgroundColor: useColors()[fill] }]}>
      {icon && <Icon icon={icon} size={14} color={ink} />}
      <Text variant="caption" color={ink} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </View>
  );
}

export function ProBadge(): ReactElement {
  return (
    <Text color="onGold" style={useStyles().pro}>
      PRO
    </Text>
  );
}

export function VerifiedBadge({ compact }: { compact?: boolean }): ReactElement {
  const label = useTranslation().t('verified');
  return compact ? (
    <Icon icon={BadgeCheck} size={18} color="goldInk" label={label} />
  ) : (
    <Tag icon={BadgeCheck} tone="gold" label={label} />
  );
}

/** A count of things unseen. It draws nothing at 0. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <Text variant="caption" color="onSpare" center maxFontSizeMultiplier={1.3} style={styles.count}>
      {count > 99 ? '99+' : count}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  pro: {
    fontFamily: DISPLAY_FONT,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 0.8,
    paddingHorizontal: 6,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.gold,
  },
  count: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
    fontWeight: '700',
    backgroundColor: colors.spare,
  },
}));
