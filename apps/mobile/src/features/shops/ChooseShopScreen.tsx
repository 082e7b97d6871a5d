import { LIMITS } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { object } from 'yup';
import { createShop, signOut } from '@/account/actions';
import { createRequiredTextInput, FormTextField, useRequest, useValidatedForm } from '@/forms';
import { Button, Card, CenteredScreen, EmptyState, Notice } from '@/ui';

const schema = object({ name: createRequiredTextInput(LIMITS.shopNameLength) });

export function ChooseShopScreen() {
  const { t } = useLingui();
  const { control, handleSubmit } = useValidatedForm(schema, { name: '' });
  const { runRequest, isBusy, error } = useRequest();
  const submitName = handleSubmit(({ name }) => runRequest(() => createShop(name)));
  return (
    <CenteredScreen>
      <EmptyState
        icon="storefront-outline"
        title={t`Open your shop’s books`}
        message={t`The name appears on receipts. You can change it later.`}
      />
      <Card gap="lg">
        <FormTextField
          control={control}
          name="name"
          label={t`Shop name`}
          onSubmitEditing={() => void submitName()}
        />
        <Notice message={error} />
        <Button label={t`Create shop`} isBusy={isBusy} onPress={submitName} />
      </Card>
      <Button variant="plain" label={t`Sign out`} onPress={signOut} />
    </CenteredScreen>
  );
}
