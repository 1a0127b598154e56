import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { makeStyles, useWide } from './theme';

/** A stretch of mown pitch. */
export function Band({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const stripes = useWide() ? 17 : 7;
  return (
    <View {...props} style={[styles.band, style]}>
      <View style={styles.stripes}>
        {Array.from({ length: stripes }, (_, index) => (
          <View key={index} style={[styles.stripe, index % 2 === 1 && styles.mown]} />
        ))}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  band: { backgroundColor: colors.band },
  stripes: { ...StyleSheet.absoluteFill, flexDirection: 'row', pointerEvents: 'none' },
  stripe: { flex: 1 },
  mown: { backgroundColor: colors.bandStripe },
}));
