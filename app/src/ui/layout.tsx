import type { ReactElement } from 'react';
import { PixelRatio, View, type ViewProps, type ViewStyle } from 'react-native';
import { makeStyles, SPACE } from './theme';

interface FlowProps extends ViewProps {
  gap?: keyof typeof SPACE | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  /**
   * In a row that wraps: grows, and takes a line of its own rather than be narrower than this.
   * Large text raises it.
   */
  basis?: number;
}

export function Column({
  gap = 'md',
  align,
  justify,
  wrap,
  grow,
  basis,
  style,
  ...props
}: FlowProps): ReactElement {
  const space = gap === 'none' ? 0 : SPACE[gap];
  const flow: ViewStyle = {
    // In a browser, `gap` here would win over a `rowGap` in `style`.
    rowGap: space,
    columnGap: space,
    alignItems: align,
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : undefined,
    flex: grow ? 1 : undefined,
    ...(basis && { flexGrow: 1, flexShrink: 1, flexBasis: basis * PixelRatio.getFontScale() }),
  };
  return <View {...props} style={[flow, style]} />;
}

export function Row({ gap = 'sm', align = 'center', style, ...props }: FlowProps): ReactElement {
  return <Column {...props} gap={gap} align={align} style={[{ flexDirection: 'row' }, style]} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = makeStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.hairline },
}));
