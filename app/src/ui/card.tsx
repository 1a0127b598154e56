import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Column, Divider, Row } from './layout';
import { Text } from './text';
import { makeStyles, RADIUS, SPACE } from './theme';
import { Touchable } from './touchable';

export function Card({
  onPress,
  style,
  ...props
}: ViewProps & { onPress?: () => void }): ReactElement {
  const styles = useStyles();
  const look = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

/** A card of rows, with a hairline between them. */
export function RowGroup({ children, style, ...props }: ViewProps): ReactElement {
  return (
    <View {...props} style={[useStyles().card, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Section({
  title,
  right,
  children,
}: {
  title: string;
  right?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="heading" role="heading" aria-level={2} style={{ flexShrink: 1 }}>
          {title}
        </Text>
        {right}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  padded: { padding: SPACE.lg, gap: SPACE.md },
}));
