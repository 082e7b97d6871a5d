import { findDocumentCollection } from '@books/ledger';
import { i18n } from '@lingui/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { getDocumentName } from '../documents/document-links';

const SUBJECT_NAMES: Record<string, MessageDescriptor> = {
  shop: msg`Shop details`,
  member: msg`Staff`,
  product: msg`Products`,
  customer: msg`Customers`,
  supplier: msg`Suppliers`,
  promotion: msg`Promotions`,
  heldChange: msg`To review`,
};

export function getChangeName(changeType: string): string {
  const [subject = '', action] = changeType.split('.');
  const collection = findDocumentCollection(changeType);
  const subjectName = SUBJECT_NAMES[subject];
  if (!collection) return subjectName ? i18n._(subjectName) : changeType;
  const documentName = getDocumentName(collection);
  return action === 'void' ? t`Void: ${documentName}` : documentName;
}
