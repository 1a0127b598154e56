import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useInbox } from '@/features/chats/chats-api';
import { CountBadge } from '@/ui/badges';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, useWide } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const TABS = [
  { route: 'index', name: 'album', icon: LayoutGrid },
  { route: 'matches', name: 'matches', icon: ArrowLeftRight },
  { route: 'chats', name: 'chats', icon: MessageCircle },
  { route: 'market', name: 'market', icon: Store },
  { route: 'profile', name: 'profile', icon: CircleUserRound },
] as const;

/** The five tabs: a bar under the thumb, or a rail on a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const wide = useWide();
  const unreadChats = useInbox()?.unread ?? 0;

  return (
    <View
      role="tablist"
      style={
        wide
          ? [styles.rail, { paddingTop: insets.top + SPACE.md, marginLeft: insets.left }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {TABS.map(({ route, name, icon }) => {
        const selected = state.routes[state.index]?.name === route;
        const tab = t(`tabs.${name}`);
        const count = name === 'chats' ? unreadChats : 0;
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={selected}
            aria-label={count > 0 ? t('unreadTab', { tab, count }) : tab}
            onPress={() => navigation.navigate(route)}
            style={[styles.tab, !wide && styles.shared]}
          >
            <View style={[styles.marker, selected && styles.selected]}>
              <Icon icon={icon} color={selected ? 'onPrimary' : 'quiet'} />
              <View style={styles.badge}>
                <CountBadge count={count} />
              </View>
            </View>
            <Text
              variant="caption"
              color={selected ? 'ink' : 'quiet'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={selected && styles.bold}
            >
              {tab}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  rail: {
    width: 96,
    gap: SPACE.md,
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tab: { minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 2 },
  shared: { flex: 1 },
  marker: {
    width: 48,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  selected: { backgroundColor: colors.primary },
  badge: { position: 'absolute', top: -4, left: 30, flexDirection: 'row', width: 40 },
  bold: { fontWeight: '700' },
}));
