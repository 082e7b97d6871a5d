import { useLingui } from '@lingui/react/macro';
import { signIn } from '@/account/actions';
import { LANGUAGE_NAMES, usePreferences } from '@/preferences';
import { Button, Card, Row } from '@/ui';
import { ContactVerification } from './ContactVerification';
import { WelcomeScreen } from './WelcomeScreen';

export function SignInScreen() {
  const { t, i18n } = useLingui();
  const isLargeType = usePreferences((preferences) => preferences.isLargeType);
  const otherLanguage = i18n.locale === 'zh' ? 'en' : 'zh';
  return (
    <WelcomeScreen
      title={t`Farm Supply Books`}
      message={t`Sales, stock and debts, with or without a signal`}
    >
      <Card>
        <ContactVerification
          hint={t`Your first sign-in creates your account.`}
          submitLabel={t`Sign in`}
          onSubmit={signIn}
        />
      </Card>
      <Row justify="center" gap="xs" wrap>
        <Button
          variant="plain"
          icon="format-size"
          label={isLargeType ? t`Standard type` : t`Large type`}
          onPress={() => usePreferences.setState({ isLargeType: !isLargeType })}
        />
        <Button
          variant="plain"
          icon="translate"
          label={LANGUAGE_NAMES[otherLanguage]}
          onPress={() => usePreferences.setState({ language: otherLanguage })}
        />
      </Row>
    </WelcomeScreen>
  );
}
