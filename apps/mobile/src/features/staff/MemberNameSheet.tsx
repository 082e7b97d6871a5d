import type { Visible } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { object } from 'yup';
import { createRequiredTextInput, FormTextField, useValidatedForm } from '@/forms';
import { useSaveChanges } from '@/shop';
import { Button, Notice, Sheet } from '@/ui';

const schema = object({ name: createRequiredTextInput() });

export function MemberNameSheet({
  member,
  onClose,
}: {
  member: Visible<'members'>;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const { control, handleSubmit } = useValidatedForm(schema, { name: member.name });
  const { saveChanges, error } = useSaveChanges();
  const saveName = handleSubmit(async ({ name }) => {
    if (await saveChanges([{ type: 'member.save', data: { userId: member.id, name } }])) onClose();
  });
  return (
    <Sheet
      title={t`Change name`}
      onClose={onClose}
      footer={<Button label={t`Save`} onPress={saveName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t`Name`}
        autoFocus
        onSubmitEditing={() => saveName()}
      />
      <Notice message={error} />
    </Sheet>
  );
}
