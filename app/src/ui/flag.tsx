import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { FLAG_DRAWINGS } from './flag-drawings';
import { sectionKit } from './kits';
import { Print } from './print';
import { makeStyles } from './theme';

/**
 * A national team's flag, or a small sticker for any other section. It is drawn, because Windows
 * has no flag emoji.
 */
export const Flag = memo(function Flag({
  code,
  width = 27,
}: {
  code: string;
  width?: number;
}): ReactElement {
  const styles = useStyles();
  const drawing = FLAG_DRAWINGS.get(code);
  return (
    <View aria-hidden style={[{ width }, drawing ? styles.flag : styles.sticker]}>
      {drawing ? (
        <SvgXml xml={drawing} width={width} height={(width * 2) / 3} />
      ) : (
        <Print kit={sectionKit(code)} width={Math.round(width * 0.7)} />
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  flag: { borderRadius: 3, overflow: 'hidden', boxShadow: `0 0 0 1px ${colors.stickerCut}` },
  sticker: { alignItems: 'center', transform: [{ rotate: '-6deg' }] },
}));
