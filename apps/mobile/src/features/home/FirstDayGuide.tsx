import type { ChangeType } from '@books/ledger';
import type { SetupProgress } from '@books/replica/queries/home-overview';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useShop, useSyncStore } from '@/shop';
import { Badge, Button, ListRow, Monogram, RowCard, Section } from '@/ui';

const MARKER_SIZE = 36;

interface SetupStep {
  name: keyof SetupProgress;
  changeType: ChangeType;
  href: string;
  title: MessageDescriptor;
  hint: MessageDescriptor;
}

const STEPS: SetupStep[] = [
  {
    name: 'products',
    changeType: 'product.save',
    href: '/products/edit',
    title: msg`Enter your products`,
    hint: msg`With the stock you have and its cost`,
  },
  {
    name: 'customers',
    changeType: 'customer.save',
    href: '/customers/edit',
    title: msg`Enter your customers`,
    hint: msg`With the debts in your paper book`,
  },
  {
    name: 'suppliers',
    changeType: 'supplier.save',
    href: '/suppliers/edit',
    title: msg`Enter your suppliers`,
    hint: msg`With what you still owe them`,
  },
  {
    name: 'sales',
    changeType: 'sale.post',
    href: '/sales/new',
    title: msg`Record your first sale`,
    hint: msg`Stock and debts update by themselves`,
  },
];

/** Leads a new shop through the steps that the member may take, until all of them are done. */
export function FirstDayGuide({
  progress,
  onHide,
}: {
  progress: SetupProgress;
  onHide: () => void;
}) {
  const { t } = useLingui();
  const { canMakeChange } = useShop();
  // An old shop has no sales on a device that is still downloading them.
  const isDownloading = useSyncStore((status) => status.download !== undefined);
  const steps = STEPS.filter((step) => canMakeChange(step.changeType));
  const stepCount = steps.length;
  const doneCount = steps.filter((step) => progress[step.name]).length;
  // A member who may only sell has nothing to set up.
  if (isDownloading || stepCount === 1 || doneCount === stepCount) return null;
  return (
    <Section
      title={t`First steps ${doneCount}/${stepCount}`}
      action={<Button variant="plain" label={t`Hide the steps`} onPress={onHide} />}
    >
      <RowCard>
        {steps.map(({ name, href, title, hint }, index) => {
          const isDone = progress[name];
          return (
            <ListRow
              key={name}
              leading={
                <Monogram
                  isRound
                  size={MARKER_SIZE}
                  name={String(index + 1)}
                  icon={isDone ? 'check' : undefined}
                  tone={isDone ? 'muted' : 'accent'}
                />
              }
              title={t(title)}
              tone={isDone ? 'muted' : undefined}
              subtitle={isDone ? undefined : t(hint)}
              badges={isDone && <Badge label={t`Step done`} />}
              onPress={() => router.push(href)}
            />
          );
        })}
        {canMakeChange('product.save') && (
          <ListRow
            leading={<Monogram isRound size={MARKER_SIZE} icon="file-excel-outline" />}
            title={t`Import from a spreadsheet`}
            subtitle={t`If you already keep lists in Excel`}
            onPress={() => router.push('/spreadsheets')}
          />
        )}
      </RowCard>
    </Section>
  );
}
