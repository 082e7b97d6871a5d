import type { AnyDocumentType } from '../documents/document-type.ts';
import { listCorrectionRequirements, listVoidRequirements } from '../documents/requirements.ts';
import { hasPermission } from '../permissions.ts';
import type { Membership, Requirement } from '../permissions.ts';
import type { Visible } from '../records/collections.ts';
import type { DocumentCollection } from '../records/document-collections.ts';
import { adjustmentType } from './adjustment.ts';
import { buyerRecordType } from './buyer-record.ts';
import { customerAdjustmentType } from './customer-adjustment.ts';
import { customerMergeType } from './customer-merge.ts';
import { expenseType } from './expense.ts';
import { purchaseType } from './purchase.ts';
import { purchaseReturnType } from './purchase-return.ts';
import { repaymentType } from './repayment.ts';
import { saleType } from './sale.ts';
import { saleReturnType } from './sale-return.ts';
import { supplierAdjustmentType } from './supplier-adjustment.ts';
import { supplierPaymentType } from './supplier-payment.ts';
import { transferType } from './transfer.ts';

export const DOCUMENT_TYPES = {
  sales: saleType,
  saleReturns: saleReturnType,
  repayments: repaymentType,
  customerAdjustments: customerAdjustmentType,
  customerMerges: customerMergeType,
  buyerRecords: buyerRecordType,
  purchases: purchaseType,
  purchaseReturns: purchaseReturnType,
  supplierPayments: supplierPaymentType,
  supplierAdjustments: supplierAdjustmentType,
  adjustments: adjustmentType,
  transfers: transferType,
  expenses: expenseType,
} satisfies Record<DocumentCollection, AnyDocumentType>;

export function getBackdatingRequirement(collection: DocumentCollection): Requirement {
  return DOCUMENT_TYPES[collection].backdatingRequirement ?? 'owner';
}

/** Tells what the permissions of `member` allow. The state of the books can still refuse it. */
export function getDocumentPermissions(
  member: Membership,
  collection: DocumentCollection,
  document: Visible<DocumentCollection>,
): { canVoid: boolean; canCorrect: boolean } {
  const type: AnyDocumentType = DOCUMENT_TYPES[collection];
  const isMet = (requirement: Requirement) => hasPermission(member, requirement);
  return {
    canVoid: listVoidRequirements(type, document).every(isMet),
    canCorrect: listCorrectionRequirements(type, document).every(isMet),
  };
}
