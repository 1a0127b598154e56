import { progressOf } from '@sticker-trade/core/inventory/progress';
import type { SectionGroup } from '@sticker-trade/core/inventory/sections';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogNames } from '@/features/catalogs/use-names';
import { Flag } from '@/ui/flag';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACE, TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { useCollectionValue } from './use-inventory';

interface TeamProps {
  albumId: string;
  /** The whole section, whatever the filter shows of it. */
  group: SectionGroup;
  onPress: (group: SectionGroup) => void;
}

/** A team's flag, name and count. It heads the team in the grid, and stands for it in the index. */
export const TeamLine = memo(function TeamLine({
  albumId,
  group,
  onPress,
  opensIndex = false,
}: TeamProps & { opensIndex?: boolean }): ReactElement {
  const { t } = useTranslation('album');
  const name = useCatalogNames().sectionName(group.section);
  const total = group.stickers.length;
  const owned = useCollectionValue(albumId, (held) => progressOf(group.stickers, held).owned);
  return (
    <Touchable
      aria-label={t(opensIndex ? 'jumpFrom' : 'sectionProgress', { name, owned, total })}
      onPress={() => onPress(group)}
      style={[styles.line, opensIndex ? styles.fill : styles.entry]}
    >
      <Flag code={group.section.code} />
      <Text variant={opensIndex ? 'heading' : 'body'} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {opensIndex && <Icon icon={ChevronDown} size={18} color="quiet" />}
      <View style={styles.fill} />
      {owned === total && <Icon icon={Trophy} size={18} color="goldInk" />}
      <Text variant="heading" color={owned === total ? 'goldInk' : 'quiet'}>
        {`${owned}/${total}`}
      </Text>
    </Touchable>
  );
});

export function TeamHeading({
  onMark,
  ...team
}: TeamProps & { onMark: (group: SectionGroup) => void }): ReactElement {
  const { t } = useTranslation('album');
  const name = useCatalogNames().sectionName(team.group.section);
  return (
    <Row gap="none">
      <TeamLine {...team} opensIndex />
      <IconButton
        icon={ListChecks}
        color="primary"
        label={t('team.options', { name })}
        onPress={() => onMark(team.group)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  entry: { paddingHorizontal: SPACE.lg },
  fill: { flex: 1 },
  name: { flexShrink: 1 },
});
