import { Monogram } from './Badge';
import { RowCard } from './Card';
import { ListRow } from './ListRow';
import type { ListRowProps } from './ListRow';

/** Numbered instructions. */
export function StepList({ steps }: { steps: Pick<ListRowProps, 'title' | 'subtitle'>[] }) {
  return (
    <RowCard>
      {steps.map((step, index) => (
        <ListRow
          key={step.title}
          leading={<Monogram isRound size={36} name={String(index + 1)} />}
          {...step}
        />
      ))}
    </RowCard>
  );
}
