import type { Stats } from '@sticker-trade/core/stats/stats';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDate } from '@/i18n/format';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import type { ColorRole } from '@/ui/palette';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';

const TALLEST_COLUMN = 96;

interface BarProps {
  left: ReactNode;
  label: string;
  figure: string;
  value: number;
  max: number;
  color?: ColorRole;
}

/** One line of a horizontal bar chart. */
export function Bar({ left, figure, ...bar }: BarProps): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="md">
      {left}
      <Column gap="xs" grow>
        <Row wrap justify="space-between" style={styles.words}>
          <Text variant="small" style={styles.label}>
            {bar.label}
          </Text>
          <Text variant="label" style={styles.label}>
            {figure}
          </Text>
        </Row>
        <ProgressBar {...bar} />
      </Column>
    </Row>
  );
}

export function MonthColumns({ months }: { months: Stats['tradesByMonth'] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('stats');
  const most = Math.max(1, ...months.map(({ trades }) => trades));
  return (
    <Row gap="xs" align="flex-end">
      {months.map(({ month, trades }) => {
        const midMonth = `${month}-15T12:00:00Z`;
        const name = formatDate(midMonth, { month: 'long', year: 'numeric' });
        return (
          <View
            key={month}
            accessible
            role="img"
            aria-label={`${name}: ${t('trades', { count: trades })}`}
            style={styles.month}
          >
            {trades > 0 && (
              <Text variant="caption" maxFontSizeMultiplier={1.2}>
                {trades}
              </Text>
            )}
            <View
              style={[
                styles.column,
                trades > 0 && [
                  styles.filled,
                  { height: Math.max(4, (TALLEST_COLUMN * trades) / most) },
                ],
              ]}
            />
            <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.5}>
              {formatDate(midMonth, { month: 'short' }).charAt(0).toUpperCase()}
            </Text>
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  words: { rowGap: 0 },
  label: { flexShrink: 1 },
  month: { flex: 1, alignItems: 'center', gap: 2 },
  column: { width: '100%', height: 3, borderRadius: 3, backgroundColor: colors.well },
  filled: { backgroundColor: colors.primary },
}));
