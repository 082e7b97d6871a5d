import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { OverlayHost } from './OverlayHost';
import { Column, Row } from './layout';
import type { ScreenProps } from './Screen';
import { Text } from './Text';
import { createStylesHook, useIsWide } from './theme';
import { RADIUS, SPACE } from './tokens';
import { KEYBOARD_DISMISS_MODE, useIsSoftKeyboardOpen } from './use-soft-keyboard';

interface SheetProps extends Pick<ScreenProps, 'title' | 'isList' | 'toolbar' | 'footer'> {
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet on a phone, and a centred dialog on a wide screen. It is open while mounted. */
export function Sheet({ title, isList, toolbar, footer, onClose, children }: SheetProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const bottomInset = useIsSoftKeyboardOpen() ? 0 : insets.bottom;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <View
          style={[
            styles.frame,
            {
              paddingTop: insets.top + SPACE.xl,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
            isWide && styles.wideFrame,
          ]}
        >
          <View
            style={[
              styles.sheet,
              { paddingBottom: bottomInset },
              isList && styles.fill,
              isWide && styles.wideSheet,
            ]}
          >
            <Row style={styles.header}>
              <Text role="heading" variant="heading" fill>
                {title}
              </Text>
              <IconButton label={t`Close`} icon="close" onPress={onClose} />
            </Row>
            {toolbar ? (
              <Column gap="xs" style={styles.section}>
                {toolbar}
              </Column>
            ) : null}
            {isList ? (
              <View style={styles.fill}>{children}</View>
            ) : (
              <ScrollView
                keyboardDismissMode={KEYBOARD_DISMISS_MODE}
                keyboardShouldPersistTaps="handled"
              >
                <Column style={styles.section}>{children}</Column>
              </ScrollView>
            )}
            {footer ? (
              <Column gap="sm" style={[styles.section, isList && styles.listFooter]}>
                {footer}
              </Column>
            ) : null}
          </View>
        </View>
      </KeyboardAvoidingView>
      <OverlayHost />
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  wideFrame: { justifyContent: 'center', paddingBottom: SPACE.xl },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.divider,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    backgroundColor: colors.background,
  },
  wideSheet: { width: 520, alignSelf: 'center', borderRadius: RADIUS.lg },
  fill: { flex: 1 },
  header: {
    minHeight: 60,
    paddingVertical: 6,
    paddingLeft: SPACE.lg + SPACE.xs,
    paddingRight: SPACE.xs,
  },
  section: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
  listFooter: { paddingTop: SPACE.sm },
}));
