import { Stack } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { HeaderHeightContext } from 'expo-router/react-navigation';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView } from '../forms/form-scroll-view';
import { PendingInputProvider } from '../forms/pending-input';
import { Text } from '../text';
import { createThemedStyles, SPACING } from '../theme';
import { FooterContent } from './footer-content';

interface ScreenProps {
  /** A large title on a tab, and the header's title on any other screen. */
  title: string;
  /** Icon buttons beside the title. */
  headerActions?: ReactNode;
  /** The main action. It stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Pass `false` when a child, such as a list or a map, fills the screen. */
  isScrollable?: boolean;
  /** Each change of this value scrolls to the top. */
  scrollResetKey?: string;
  children: ReactNode;
}

/**
 * The layout container of a screen. Its content is full-bleed: wrap anything but list rows in a
 * `Section`.
 */
export function Screen({
  title,
  headerActions,
  footer,
  isScrollable = true,
  scrollResetKey,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView
      // Android draws edge to edge, so its window does not shrink for the keyboard either.
      behavior="padding"
      // The keyboard covers the bottom inset, which the content's padding already includes.
      keyboardVerticalOffset={isTab ? 0 : headerHeight - bottomInset}
      style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      {isTab ? (
        <View style={[styles.titleBar, { marginTop: insets.top }]}>
          <Text role="heading" variant="title" style={styles.fill}>
            {title}
          </Text>
          {headerActions}
        </View>
      ) : (
        <Stack.Screen
          options={{
            title,
            headerRight: headerActions
              ? () => <View style={styles.headerActions}>{headerActions}</View>
              : undefined,
          }}
        />
      )}
      <PendingInputProvider>
        {isScrollable ? (
          <FormScrollView
            scrollResetKey={scrollResetKey}
            contentStyle={{ paddingBottom: contentInset + SPACING.lg }}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, { paddingBottom: contentInset }]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.md }]}>
            <FooterContent>{footer}</FooterContent>
          </View>
        ) : null}
      </PendingInputProvider>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  titleBar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  headerActions: { flexDirection: 'row' },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));
