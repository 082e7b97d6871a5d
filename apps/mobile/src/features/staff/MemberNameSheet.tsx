import type { Visible } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { object } from 'yup';
import { createRequiredTextInput, FormSheet, FormTextField, useValidatedForm } from '@/forms';
import { useSaveChanges } from '@/shop';

const schema = object({ name: createRequiredTextInput() });

export function MemberNameSheet({
  member,
  onClose,
}: {
  member: Visible<'members'>;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const { control, formState, handleSubmit } = useValidatedForm(schema, { name: member.name });
  const { saveChanges, error } = useSaveChanges();
  const saveName = handleSubmit(async ({ name }) => {
    if (await saveChanges([{ type: 'member.save', data: { userId: member.id, name } }])) onClose();
  });
  return (
    <FormSheet
      title={t`Change name`}
      onClose={onClose}
      isDirty={formState.isDirty}
      error={error}
      onSave={saveName}
    >
      <FormTextField
        control={control}
        name="name"
        label={t`Name`}
        autoFocus
        onSubmitEditing={() => saveName()}
      />
    </FormSheet>
  );
}
