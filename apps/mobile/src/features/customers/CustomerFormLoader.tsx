import { getDocumentPermissions } from '@books/ledger';
import type { VisibleRecords } from '@books/ledger';
import { getCustomer } from '@books/replica/queries/customers';
import type { Customer } from '@books/replica/queries/customers';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ComponentType } from 'react';
import { useRecord, useShop, useShopQueryResult } from '@/shop';
import { NotFoundScreen } from '../navigation/NotFoundScreen';
import { NoPermissionScreen } from '../navigation/require-permission';

type FormCollection = 'repayments' | 'customerAdjustments' | 'customerMerges';

export interface CustomerFormProps<Name extends FormCollection> {
  customer: Customer;
  onChangeCustomer: (customerId: string) => void;
  /** The document that the form corrects. */
  replaced: VisibleRecords[Name] | undefined;
}

interface LoaderProps<Name extends FormCollection> {
  collection: Name;
  Form: ComponentType<CustomerFormProps<Name>>;
}

/** Renders `Form` for the route's `customerId`, or for the document that `replaces` names. */
export function CustomerFormLoader<Name extends FormCollection>({
  collection,
  Form,
}: LoaderProps<Name>) {
  const { customerId, replaces } = useLocalSearchParams<{
    customerId?: string;
    replaces?: string;
  }>();
  const { member } = useShop();
  const result = useRecord(collection, replaces);
  if (!result) return null;
  const replaced = result.value;
  if (replaced && !getDocumentPermissions(member, collection, replaced).canCorrect) {
    return <NoPermissionScreen />;
  }
  const initialId = replaced ? getCustomerId(replaced) : customerId;
  return <FormWithCustomer Form={Form} replaced={replaced} initialId={initialId} />;
}

function getCustomerId(document: VisibleRecords[FormCollection]): string {
  return 'targetId' in document ? document.targetId : document.customerId;
}

interface FormWithCustomerProps<Name extends FormCollection> {
  Form: LoaderProps<Name>['Form'];
  replaced: VisibleRecords[Name] | undefined;
  initialId: string | undefined;
}

function FormWithCustomer<Name extends FormCollection>({
  Form,
  replaced,
  initialId,
}: FormWithCustomerProps<Name>) {
  const [customerId, setCustomerId] = useState(initialId);
  const result = useShopQueryResult(getCustomer, customerId);
  if (!result?.value) return result && <NotFoundScreen />;
  return <Form customer={result.value} onChangeCustomer={setCustomerId} replaced={replaced} />;
}
