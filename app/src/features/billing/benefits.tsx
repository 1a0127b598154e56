import { PLAN_LIMIT_NAMES, PLAN_LIMITS, type PlanLimit } from '@sticker-trade/core/plans/plans';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Lock from 'lucide-react-native/icons/lock';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Radar from 'lucide-react-native/icons/radar';
import Route from 'lucide-react-native/icons/route';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section } from '@/ui/card';
import { Icon, type Glyph } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';

const ICONS: Record<PlanLimit, Glyph> = {
  scansPerMonth: ScanLine,
  openChats: MessagesSquare,
  activeAlbums: LibraryBig,
  radiusKm: Radar,
  alertsPerMonth: Bell,
  plannerPartners: Route,
  listings: Tag,
  reservations: Lock,
  virtualAlbum: BookOpen,
  stats: ChartColumn,
  matchFilters: BadgeCheck,
};

/** All that PRO gives, led by what lifts the limit just met. */
export function Benefits({ first }: { first?: PlanLimit }): ReactElement {
  const { t } = useTranslation('billing');
  const names = first
    ? [first, ...PLAN_LIMIT_NAMES.filter((name) => name !== first)]
    : PLAN_LIMIT_NAMES;
  return (
    <Section title={t('benefitsTitle')}>
      <Card>
        <Column gap="md" role="list">
          {names.map((name) => (
            <Row key={name} gap="md" role="listitem">
              <Icon icon={ICONS[name]} color="goldInk" size={20} />
              <Column grow>
                <Text variant={name === first ? 'strong' : 'body'}>
                  {t(`benefits.${name}`, PLAN_LIMITS[name])}
                </Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </Section>
  );
}
