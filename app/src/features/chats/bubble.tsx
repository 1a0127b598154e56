import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/text';
import { makeStyles, RADIUS, SPACE, TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface BubbleProps {
  mine: boolean;
  /** The time, or the state of a message that has none yet. */
  caption: string;
  /** What a screen reader says of a bubble that can be tapped. */
  label?: string;
  onPress?: () => void;
  children: ReactNode;
}

export function Bubble({ mine, caption, label, onPress, children }: BubbleProps): ReactElement {
  const styles = useStyles();
  const look = [styles.bubble, mine ? styles.mine : styles.theirs];
  const content = (
    <>
      <View style={styles.content}>{children}</View>
      {caption ? (
        <Text variant="caption" color="quiet" style={styles.caption}>
          {caption}
        </Text>
      ) : null}
    </>
  );
  return onPress ? (
    <Touchable aria-label={label} style={look} onPress={onPress} onLongPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View style={[look, styles.stacked]}>{content}</View>
  );
}

const useStyles = makeStyles((colors) => ({
  bubble: {
    maxWidth: '85%',
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'center',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  mine: { alignSelf: 'flex-end', borderBottomRightRadius: 2, backgroundColor: colors.primarySoft },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch' },
  content: { flexShrink: 1, maxWidth: '100%' },
  caption: { marginLeft: 'auto', paddingTop: SPACE.xs },
}));
