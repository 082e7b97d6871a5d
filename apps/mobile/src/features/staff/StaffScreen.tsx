import { listMembers } from '@books/replica/queries/members';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useShopQuery } from '@/shop';
import { Badge, Button, EmptyState, ListRow, Monogram, RowCard, Screen } from '@/ui';
import { useMemberName } from '../documents/use-member-name';
import { describePermissions } from './permission-text';

export function StaffScreen() {
  const { t } = useLingui();
  const getMemberName = useMemberName();
  const members = useShopQuery(listMembers)?.filter((member) => member.status === 'active');

  return (
    <Screen
      title={t`Staff`}
      footer={
        <Button
          icon="account-plus-outline"
          label={t`Invite staff`}
          onPress={() => router.push('/staff/invite')}
        />
      }
    >
      <RowCard>
        {members?.map((member) => (
          <ListRow
            key={member.id}
            title={getMemberName(member.id)}
            badges={member.role === 'owner' && member.name !== '' && <Badge label={t`Owner`} />}
            subtitle={describePermissions(member)}
            leading={<Monogram name={getMemberName(member.id)} isRound />}
            onPress={() => router.push(`/staff/${member.id}`)}
          />
        ))}
      </RowCard>
      {members?.length === 1 && (
        <EmptyState
          icon="account-key-outline"
          title={t`No staff yet`}
          message={t`Invite family or staff to sell on their own phones. You decide what each may see.`}
        />
      )}
    </Screen>
  );
}
