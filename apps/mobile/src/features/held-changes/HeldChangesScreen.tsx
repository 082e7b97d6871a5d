import type { Visible } from '@books/ledger';
import { listHeldChanges } from '@books/replica/queries/changes';
import { useLingui } from '@lingui/react/macro';
import { useSaveChanges, useShopQuery } from '@/shop';
import {
  Button,
  confirmAction,
  EmptyState,
  Notice,
  RecordList,
  Screen,
  showToast,
  Text,
  usePageLimit,
} from '@/ui';
import { useMemberName } from '../documents/use-member-name';
import { RefusedChangeCard } from '../sync/RefusedChangeCard';

export function HeldChangesScreen() {
  const { t } = useLingui();
  const getMemberName = useMemberName();
  const { saveChanges, error } = useSaveChanges();
  const { limit, onEndReached } = usePageLimit();
  const heldChanges = useShopQuery(listHeldChanges, limit);

  async function acceptChange({ id }: Visible<'heldChanges'>) {
    const isConfirmed = await confirmAction({
      title: t`Enter this in the books?`,
      message: t`It is entered at its original time, under the name of whoever recorded it.`,
      confirmLabel: t`Accept`,
    });
    if (isConfirmed && (await saveChanges([{ type: 'heldChange.accept', data: { id } }])))
      showToast(t`Entered in the books`);
  }

  async function dismissChange({ id }: Visible<'heldChanges'>) {
    const isConfirmed = await confirmAction({
      title: t`Keep this out of the books?`,
      message: t`It leaves this list, and stock and balances stay as they are.`,
      confirmLabel: t`Keep it out`,
      isDestructive: true,
    });
    if (isConfirmed) await saveChanges([{ type: 'heldChange.dismiss', data: { id } }]);
  }

  return (
    <Screen isList title={t`To review`} footer={error && <Notice message={error} />}>
      <RecordList
        items={heldChanges}
        getKey={(held) => held.id}
        getGroup={(held) => held.id}
        header={
          heldChanges?.length ? (
            <Text variant="detail" tone="muted">{t`Not in the books until you accept them`}</Text>
          ) : undefined
        }
        renderItem={(held) => (
          <RefusedChangeCard
            change={held}
            code={held.code}
            authorName={getMemberName(held.createdBy)}
          >
            <Button
              fill
              variant="danger"
              label={t`Keep it out`}
              onPress={() => dismissChange(held)}
            />
            <Button fill label={t`Accept`} onPress={() => acceptChange(held)} />
          </RefusedChangeCard>
        )}
        empty={
          <EmptyState
            icon="inbox-outline"
            title={t`Nothing to review`}
            message={t`If a sale, return or repayment is refused, or comes from a removed staff member, it waits here for you.`}
          />
        }
        onEndReached={onEndReached}
      />
    </Screen>
  );
}
