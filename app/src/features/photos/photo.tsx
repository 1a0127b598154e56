import { Image, type ImageSource } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useOnline } from '@/platform/online';
import { SERVER_ADDRESS } from '@/platform/server-address';
import { useSession } from '@/platform/session';
import { Icon } from '@/ui/icon';
import { makeStyles } from '@/ui/theme';

interface PhotoProps {
  /** A photo's `url` on the server, or the `uri` of one on this device. */
  url: string;
  /** Left out for a photo that the text beside it already names. */
  label?: string;
  fit?: 'cover' | 'contain' | 'fill';
  style?: StyleProp<ViewStyle>;
  /** Shown when the photo cannot be had. */
  fallback?: ReactNode;
}

/** The token travels in a header, only to our own server, and each account has its own cache. */
function useSource(url: string): ImageSource | null {
  const session = useSession();
  return useMemo(() => {
    if (!url.startsWith('/api/')) return { uri: url };
    return (
      session && {
        uri: SERVER_ADDRESS + url,
        headers: { Authorization: `Bearer ${session.token}` },
        cacheKey: session.userId + url,
      }
    );
  }, [url, session]);
}

export function Photo({ url, label, fit = 'cover', style, fallback }: PhotoProps): ReactElement {
  const styles = useStyles();
  const source = useSource(url);
  // One that failed offline is tried again when the signal returns.
  const attempt = `${useOnline()}:${url}`;
  const [failed, setFailed] = useState<string>();
  return (
    <View
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
      style={[styles.frame, style]}
    >
      {failed === attempt ? (
        (fallback ?? <Icon icon={ImageOff} color="quiet" />)
      ) : (
        <Image
          key={url}
          accessibilityLabel=""
          source={source}
          contentFit={fit}
          cachePolicy="memory-disk"
          draggable={false}
          style={StyleSheet.absoluteFill}
          onLoad={() => setFailed(undefined)}
          onError={() => setFailed(attempt)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
}));
