import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACE } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  left?: ReactNode;
  right?: ReactNode;
  /** Shown on a row that can be tapped, unless turned off. */
  chevron?: boolean;
  danger?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  left,
  right,
  chevron = true,
  danger,
  ...props
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon icon={icon} color={danger ? 'error' : 'primary'} />}
      {left}
      <Row grow wrap style={styles.middle}>
        <Column gap="none" basis={80} style={styles.lines}>
          <Text color={danger ? 'error' : 'ink'} style={styles.title}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="quiet">
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {right}
      </Row>
    </>
  );
  if (!props.onPress)
    return (
      <View testID={props.testID} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable {...props} style={styles.row}>
      {content}
      {chevron && <Icon icon={ChevronRight} size={20} color="outline" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  middle: { columnGap: SPACE.md, rowGap: 0 },
  lines: { paddingVertical: SPACE.xs },
  title: { fontWeight: '500' },
});
