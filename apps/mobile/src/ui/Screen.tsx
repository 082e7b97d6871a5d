import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { createContext, use } from 'react';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { MAX_CONTENT_WIDTH, SPACE } from './tokens';
import { KEYBOARD_DISMISS_MODE, useIsSoftKeyboardOpen } from './use-soft-keyboard';

/** Shown below the header of every screen. */
export const ScreenBannerContext = createContext<ReactNode>(null);

export interface ScreenProps {
  title: string;
  /** A tab's screen has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  /** Set when the children scroll by themselves, as a RecordList does. */
  isList?: boolean;
  /** Set when the keyboard opens only for a search, as it does on a tab. */
  isSearch?: boolean;
  isFullWidth?: boolean;
  headerActions?: ReactNode;
  /** Fixed below the header: search and filters. */
  toolbar?: ReactNode;
  /** Fixed at the bottom, above the keyboard: the main action. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A screen opened by its address has nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({
  title,
  isTab,
  isList,
  isSearch = isTab,
  isFullWidth,
  headerActions,
  toolbar,
  footer,
  children,
}: ScreenProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const width = !isFullWidth && styles.limitedWidth;
  const isKeyboardOpen = useIsSoftKeyboardOpen();
  // A small phone needs the footer's room for the search results.
  const isFooterHidden = isKeyboardOpen && isSearch;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView
        edges={isTab || isKeyboardOpen ? ['top', 'left', 'right'] : undefined}
        style={styles.fill}
      >
        <Row gap="none" style={[styles.header, isTab && styles.tabHeader, width]}>
          {!isTab && <IconButton label={t`Back`} icon="arrow-left" onPress={goBack} />}
          <Text role="heading" variant="title" fill>
            {title}
          </Text>
          {headerActions}
        </Row>
        <View style={width}>{use(ScreenBannerContext)}</View>
        {toolbar ? (
          <Column gap="xs" style={[styles.toolbar, width]}>
            {toolbar}
          </Column>
        ) : null}
        {isList ? (
          <View style={[styles.fill, width]}>{children}</View>
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardDismissMode={KEYBOARD_DISMISS_MODE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, width]}
          >
            {children}
          </ScrollView>
        )}
        {footer && !isFooterHidden ? (
          <View style={styles.footer}>
            <Column gap="sm" style={[styles.footerContent, styles.limitedWidth]}>
              {footer}
            </Column>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  limitedWidth: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { minHeight: 56, paddingHorizontal: SPACE.xs },
  tabHeader: { paddingLeft: SPACE.lg + SPACE.xs },
  toolbar: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider },
  footerContent: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
