import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { signIn } from '@/account/actions';
import { LANGUAGE_NAMES, usePreferences } from '@/preferences';
import { Button, Card, CenteredScreen, Column, Icon, Text } from '@/ui';
import { CodeForm } from './CodeForm';
import { ContactForm } from './ContactForm';

export function SignInScreen() {
  const { t, i18n } = useLingui();
  const [contact, setContact] = useState<string>();
  const otherLanguage = i18n.locale === 'zh' ? 'en' : 'zh';
  return (
    <CenteredScreen>
      <Column align="center" gap="sm" padding="lg">
        <Card color="hero">
          <Icon name="sprout" tone="onHero" size={48} />
        </Card>
        <Text role="heading" variant="figure" align="center">{t`Farm Supply Books`}</Text>
        <Text
          tone="muted"
          align="center"
        >{t`Sales, stock and debts, with or without a signal`}</Text>
      </Column>
      <Card gap="lg">
        {contact ? (
          <CodeForm
            contact={contact}
            submitLabel={t`Sign in`}
            onSubmit={(code) => signIn(contact, code)}
            onBack={() => setContact(undefined)}
          />
        ) : (
          <ContactForm onCodeSent={setContact} />
        )}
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
