import { teamByCode } from '@sticker-trade/core/catalogs/teams';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { makeStyles } from '@/ui/theme';

/** A team's flag, or a small sticker for a section that has none. */
export function SectionMark({ code }: { code: string }): ReactElement {
  const styles = useStyles();
  const flag = teamByCode(code)?.flag;
  return (
    <View aria-hidden style={styles.mark}>
      {flag ? (
        <Text allowFontScaling={false} style={styles.flag}>
          {flag}
        </Text>
      ) : (
        <View style={styles.plain} />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  mark: { width: 28, alignItems: 'center' },
  flag: { fontSize: 22, lineHeight: 28, color: colors.ink },
  plain: {
    width: 16,
    height: 20,
    borderRadius: 3,
    backgroundColor: colors.primary,
    transform: [{ rotate: '-6deg' }],
  },
}));
