import { getShopDate } from '@books/ledger';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRecord, useSaveChanges, useShop } from '@/shop';
import {
  confirmAction,
  goBack,
  IconButton,
  ListRow,
  Monogram,
  Notice,
  RowCard,
  Screen,
} from '@/ui';
import { useMemberName } from '../documents/use-member-name';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { MemberNameSheet } from './MemberNameSheet';
import { PermissionSwitches } from './PermissionSwitches';

export function MemberScreen() {
  const { t } = useLingui();
  const { shop } = useShop();
  const userId = useLocalSearchParams<{ id: string }>().id;
  const result = useRecord('members', userId);
  const name = useMemberName()(userId);
  const { saveChanges, error } = useSaveChanges();
  const [isRenaming, setIsRenaming] = useState(false);
  const member = result?.value;
  if (!member) return result && <NotFoundScreen />;
  const date = getShopDate(member.joinedAt, shop.utcOffsetMinutes);

  async function removeMember() {
    const isConfirmed = await confirmAction({
      title: t`Remove ${name}?`,
      message: t`The books leave their phone at its next sync. Their past sales stay, and sales not yet synced come to you for review.`,
      confirmLabel: t`Remove`,
      isDestructive: true,
    });
    if (isConfirmed && (await saveChanges([{ type: 'member.remove', data: { userId } }]))) goBack();
  }

  return (
    <Screen
      title={member.role === 'owner' ? t`Owner` : t`Staff member`}
      footer={error && <Notice message={error} />}
    >
      <RowCard>
        <ListRow
          title={name}
          subtitle={t`Joined on ${date}`}
          leading={<Monogram name={name} isRound />}
        >
          <IconButton
            icon="pencil-outline"
            label={t`Change name`}
            onPress={() => setIsRenaming(true)}
          />
        </ListRow>
      </RowCard>
      {member.role === 'staff' && member.status === 'active' && (
        <>
          <PermissionSwitches
            perms={member.perms}
            onChange={(perms) => saveChanges([{ type: 'member.save', data: { userId, perms } }])}
          />
          <RowCard>
            <ListRow
              icon="account-remove-outline"
              tone="danger"
              title={t`Remove from the shop`}
              onPress={removeMember}
            />
          </RowCard>
        </>
      )}
      {isRenaming && <MemberNameSheet member={member} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}
