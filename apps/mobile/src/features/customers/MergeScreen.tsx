import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useRecord } from '@/shop';
import { ListRow, Monogram, RowCard, Section } from '@/ui';
import { DocumentScreen } from '../documents/DocumentScreen';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { DocumentCustomer } from './DocumentCustomer';
import { describeCustomer } from './CustomerRow';
import { MergeExplanation } from './MergeExplanation';

export function MergeScreen() {
  const { t } = useLingui();
  const result = useRecord('customerMerges', useLocalSearchParams<{ id: string }>().id);
  const merge = result?.value;
  const source = useRecord('customers', merge?.sourceId)?.value;
  if (!merge) return result && <NotFoundScreen />;
  return (
    <DocumentScreen collection="customerMerges" document={merge}>
      <Section title={t`Record to keep`}>
        <DocumentCustomer customerId={merge.targetId} />
      </Section>
      {source && (
        <Section title={t`Duplicate record`}>
          <RowCard>
            <ListRow
              title={source.name}
              subtitle={describeCustomer(source)}
              leading={<Monogram name={source.name} tone="muted" isRound />}
            />
          </RowCard>
        </Section>
      )}
      {merge.status === 'posted' && <MergeExplanation />}
    </DocumentScreen>
  );
}
