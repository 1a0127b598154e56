import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '@/platform/online';
import type { Action } from './button';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { RADIUS, SPACE, TARGET, useColors } from './theme';
import { TONES, type Tone } from './tones';
import { Touchable } from './touchable';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: Glyph;
  action?: Action;
}

export function Banner({ message, tone = 'primary', icon, action }: BannerProps): ReactElement {
  const { fill, ink } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: useColors()[fill] }]}
    >
      <View style={styles.message}>
        <Icon icon={icon ?? (tone === 'error' ? CircleAlert : Info)} size={20} color={ink} />
        <Text variant="small" style={styles.text}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={ink} style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** "You're offline", for a screen that still has something to show. It draws nothing online. */
export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useOnline() ? null : <Banner tone="neutral" icon={WifiOff} message={t('offline')} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.md,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1, minWidth: 0 },
  action: { minHeight: TARGET, minWidth: TARGET, alignItems: 'center', justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
