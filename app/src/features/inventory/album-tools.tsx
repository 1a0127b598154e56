import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import PackageOpen from 'lucide-react-native/icons/package-open';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlanGate } from '@/features/accounts/use-plan-gate';
import { ProBadge } from '@/ui/badges';
import { Icon } from '@/ui/icon';
import { Column, Divider, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { TapRows } from './tap-settings';

const SHORTCUTS = [
  { name: 'packets', icon: PackageOpen, href: '/packets' },
  { name: 'import', icon: ClipboardPaste, href: '/lists/import' },
  { name: 'share', icon: Share2, href: '/lists/share' },
  { name: 'swap', icon: QrCode, href: '/swap' },
] as const;

const PRO_TOOLS = [
  { name: 'virtualAlbum', icon: BookOpen, href: '/virtual-album' },
  { name: 'stats', icon: ChartColumn, href: '/stats' },
] as const;

export function Shortcuts(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('album');
  return (
    <Row align="stretch" wrap>
      {SHORTCUTS.map(({ name, icon, href }) => (
        <Column key={name} basis={64}>
          <Touchable onPress={() => router.push(href)} style={styles.shortcut}>
            <Icon icon={icon} size={22} color="primary" />
            <Text variant="caption" center>
              {t(`tools.${name}`)}
            </Text>
          </Touchable>
        </Column>
      ))}
    </Row>
  );
}

export function AlbumOptions({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('album');
  const gate = usePlanGate();
  return (
    <Sheet visible title={t('tools.options')} onDismiss={onClose} padded={false}>
      {PRO_TOOLS.map(({ name, icon, href }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`tools.${name}`)}
          right={!gate.allows(name) && <ProBadge />}
          onPress={() => {
            onClose();
            if (gate.pass(name)) router.push(href);
          }}
        />
      ))}
      <Divider />
      <TapRows />
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
}));
