import { useLingui } from '@lingui/react/macro';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useBackButton } from '@/platform/use-back-button';
import {
  createStylesHook,
  IconButton,
  Row,
  SPACE,
  Text,
  useIsSoftKeyboardOpen,
  useIsWide,
} from '@/ui';
import { WelcomeBanner } from './WelcomeBanner';

interface WelcomeScreenProps {
  title: string;
  message: string;
  /** Shows only the title on a phone, to leave room for long content. */
  isCompact?: boolean;
  onBack?: () => void;
  children: ReactNode;
}

/** The layout of the steps before a shop is open: a banner above the form, or beside it on a PC. */
export function WelcomeScreen({ title, message, isCompact, onBack, children }: WelcomeScreenProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const isWide = useIsWide();
  const isKeyboardOpen = useIsSoftKeyboardOpen();
  // A small phone has room above its keyboard for only the title, the field and its button.
  const hasBanner = isWide || !(isCompact || isKeyboardOpen);
  useBackButton(onBack);
  const backButton = onBack && (
    <IconButton label={t`Back`} icon="arrow-left" tone="onHero" onPress={onBack} />
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar style="light" />
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.safeArea}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.grow, isWide && styles.sideBySide]}
        >
          {hasBanner ? (
            <View style={[styles.grow, isWide && styles.half]}>
              {backButton}
              <WelcomeBanner title={title} message={message} />
            </View>
          ) : (
            <Row gap="none" style={[styles.header, !onBack && styles.indentedHeader]}>
              {backButton}
              <Text role="heading" variant="title" tone="onHero">
                {title}
              </Text>
            </Row>
          )}
          <SafeAreaView edges={['bottom']} style={[styles.panel, isWide && styles.half]}>
            <View style={styles.form}>{children}</View>
          </SafeAreaView>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  safeArea: { flex: 1, backgroundColor: colors.hero },
  grow: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  half: { flexBasis: 0, justifyContent: 'center' },
  header: { minHeight: 56, paddingHorizontal: SPACE.xs },
  indentedHeader: { paddingHorizontal: SPACE.lg + SPACE.xs },
  panel: { flexGrow: 1, backgroundColor: colors.background },
  form: { width: '100%', maxWidth: 460, alignSelf: 'center', gap: SPACE.md, padding: SPACE.lg },
}));
