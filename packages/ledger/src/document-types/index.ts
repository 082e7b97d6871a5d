import type { AnyDocumentType } from '../documents/document-type.ts';
import type { Requirement } from '../permissions.ts';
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
