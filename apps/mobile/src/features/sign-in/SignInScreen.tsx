import { useLingui } from '@lingui/react/macro';
import { Image } from 'react-native';
import { signIn } from '@/account/actions';
import { LANGUAGE_NAMES, usePreferences } from '@/preferences';
import { Button, Card, CenteredScreen, Column, Text } from '@/ui';
import appIcon from '../../../assets/icon.png';
import { ContactVerification } from './ContactVerification';

export function SignInScreen() {
  const { t, i18n } = useLingui();
  const otherLanguage = i18n.locale === 'zh' ? 'en' : 'zh';
  return (
    <CenteredScreen>
      <Column align="center" gap="sm" padding="lg">
        <Image aria-hidden source={appIcon} style={{ width: 88, height: 88, borderRadius: 22 }} />
        <Text role="heading" variant="figure" align="center">{t`Farm Supply Books`}</Text>
        <Text
          tone="muted"
          align="center"
        >{t`Sales, stock and debts, with or without a signal`}</Text>
      </Column>
      <Card gap="lg">
        <ContactVerification
          hint={t`A new number or address gets an account by itself.`}
          submitLabel={t`Sign in`}
          onSubmit={signIn}
        />
      </Card>
      <Button
        variant="plain"
        icon="translate"
        label={LANGUAGE_NAMES[otherLanguage]}
        onPress={() => usePreferences.setState({ language: otherLanguage })}
      />
    </CenteredScreen>
  );
}
