import { router, useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { describePage } from '@/platform/page';
import { useOwnBack } from '@/platform/system-back';
import { Band } from './band';
import type { Action } from './button';
import type { Glyph } from './icon';
import { IconButton } from './icon-button';
import { Column } from './layout';
import { useOpenSheets } from './sheet';
import { Text, TextScaleLimit } from './text';
import { makeStyles, PINNED_TEXT_SCALE, SPACE, useWide } from './theme';
import { ToastOutlet } from './toast';

const WIDTHS = { form: 480, text: 720, wide: 1200 };

/** True under the tabs, where a screen has no way back and the tab bar clears the home bar. */
export const InTabsContext = createContext(false);

/** Goes back, or to the album when this screen was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** By default every screen but a tab has a back arrow. A function replaces what it does. */
  back?: boolean | (() => void);
  actions?: readonly ((Action & { icon: Glyph; badge?: number }) | false)[];
  /** Drawn on the green band under the title, in `onBand` colours. */
  band?: ReactNode;
  /** Like `band`, but scrolls away with the content: for what is too tall to stay. */
  hero?: ReactNode;
  /** Stays above the keyboard and the home bar: the place for the main action. */
  footer?: ReactNode;
  /** Turn off when the content is a list that scrolls itself. That also drops the padding. */
  scroll?: boolean;
  width?: keyof typeof WIDTHS;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions = [],
  band,
  hero,
  footer,
  scroll = true,
  width = 'text',
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const inTabs = use(InTabsContext);
  const bottom = useWide() || !inTabs ? insets.bottom : 0;
  const column = [styles.column, { maxWidth: WIDTHS[width] }];
  const goesBack = back ?? !inTabs;

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <Band style={{ paddingTop: insets.top }}>
        <TextScaleLimit value={PINNED_TEXT_SCALE}>
          <View style={[column, styles.header]}>
            {goesBack !== false && (
              <IconButton
                icon={ArrowLeft}
                color="onBand"
                label={t('back')}
                onPress={goesBack === true ? goBack : goesBack}
              />
            )}
            <Column gap="none" grow style={[styles.titles, goesBack === false && styles.indent]}>
              <Text
                variant="title"
                color="onBand"
                role="heading"
                numberOfLines={2}
                style={!inTabs && styles.innerTitle}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" color="onBandQuiet" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            {actions.map(
              (action) => action && <IconButton key={action.label} {...action} color="onBand" />,
            )}
          </View>
          {band ? <View style={[column, styles.band]}>{band}</View> : null}
        </TextScaleLimit>
      </Band>
      <View role="main" style={styles.body}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrolled}
          >
            {hero ? (
              <Band>
                <View style={[column, styles.band]}>{hero}</View>
              </Band>
            ) : null}
            <View
              style={[column, styles.content, { paddingBottom: SPACE.xl + (footer ? 0 : bottom) }]}
            >
              {children}
            </View>
          </ScrollView>
        ) : (
          <View style={[column, styles.body, !footer && { paddingBottom: bottom }]}>
            {children}
          </View>
        )}
        <WhileInFront title={title} back={back} bottom={footer ? 0 : bottom} />
      </View>
      {footer ? (
        <View style={[styles.footerBar, { paddingBottom: bottom }]}>
          <View style={[column, styles.footer]}>
            <TextScaleLimit value={PINNED_TEXT_SCALE}>{footer}</TextScaleLimit>
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** Apart from the screen, so that a change of focus redraws none of its content. */
function WhileInFront({
  title,
  back,
  bottom,
}: Pick<ScreenProps, 'title' | 'back'> & { bottom: number }): ReactElement | null {
  const { language } = useTranslation().i18n;
  const focused = useIsFocused();
  const covered = useOpenSheets() > 0;
  useOwnBack(typeof back === 'function' ? back : undefined);
  useEffect(() => {
    if (focused) describePage(title, language);
  }, [focused, title, language]);
  return focused && !covered ? <ToastOutlet bottom={bottom} /> : null;
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.paper },
  column: { width: '100%', alignSelf: 'center' },
  header: { minHeight: 64, flexDirection: 'row', alignItems: 'center', padding: SPACE.xs },
  titles: { paddingVertical: SPACE.xs, paddingRight: SPACE.xs },
  indent: { paddingLeft: SPACE.md },
  innerTitle: { fontSize: 24, lineHeight: 30 },
  band: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  body: { flex: 1 },
  scrolled: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg },
  footerBar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  footer: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
