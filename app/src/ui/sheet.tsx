import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Overlay } from '@/platform/overlay';
import { IconButton } from './icon-button';
import { Text } from './text';
import { makeStyles, RADIUS, SPACE, useWide } from './theme';
import { ToastOutlet } from './toast';

export const useOpenSheets = create(() => 0);

interface SheetProps {
  visible: boolean;
  title: string;
  onDismiss: () => void;
  children?: ReactNode;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  /** Turn off for rows that reach the edges. */
  padded?: boolean;
}

/** Rises from the bottom on a phone, and is a centred dialog on a wide window. */
export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  onDismiss,
  children,
  footer,
  padded = true,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const wide = useWide();

  useEffect(() => {
    useOpenSheets.setState((open) => open + 1);
    return () => useOpenSheets.setState((open) => open - 1);
  }, []);

  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, wide && styles.centred, { paddingTop: insets.top + SPACE.xxl }]}
      >
        <View
          style={[styles.sheet, wide && styles.dialog, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          <View style={styles.header}>
            <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} color="quiet" label={t('close')} onPress={onDismiss} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={padded && styles.padded}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      <View style={[styles.toasts, { top: insets.top }]}>
        <ToastOutlet />
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  dialog: { borderRadius: RADIUS.sheet, marginBottom: SPACE.xxl },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm, paddingLeft: SPACE.lg },
  title: { flex: 1, fontSize: 24, lineHeight: 30 },
  padded: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingVertical: 2 },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
  toasts: { position: 'absolute', left: 0, right: 0, height: 96, pointerEvents: 'box-none' },
}));
