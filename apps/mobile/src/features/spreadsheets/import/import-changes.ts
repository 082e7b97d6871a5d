import { getTimeOnDate } from '@books/ledger';
import type { ChangeInput } from '@books/ledger';
import { deriveId } from './match-rows';
import { getOpeningFigure } from './plan-import';
import type { ImportScope, PlannedRow } from './plan-import';

export interface ImportContext extends ImportScope {
  now: number;
  utcOffsetMinutes: number;
  /** For products whose row names no unit. */
  defaultUnit: string;
  /** Shown on each opening document. */
  note: string;
}

/** Returns a pending row's changes. Saved together, no interruption can part a record from its figure. */
export function buildRowChanges(planned: PlannedRow, context: ImportContext): ChangeInput[] {
  const figure = getOpeningFigure(planned.row, context);
  return [
    ...(planned.status === 'new' ? [buildRecord(planned, context)] : []),
    ...(figure === 0 ? [] : [buildOpening(planned, figure, context)]),
  ];
}

/** The ledger drops the fields that a change does not declare, such as `stock`. */
function buildRecord(
  { row, recordId }: PlannedRow,
  { kind, defaultUnit }: ImportContext,
): ChangeInput {
  // `archived: false` also restores a record that was imported and then deleted.
  const data = { archived: false, ...row, id: recordId };
  if (kind === 'customers') return { type: 'customer.save', data };
  if (kind === 'suppliers') return { type: 'supplier.save', data };
  const looseAllowed = Boolean(row.looseUnit && row.perPack && row.loosePrice);
  return {
    type: 'product.save',
    data: { packUnit: defaultUnit, perPack: 1, packPrice: 0, looseAllowed, ...data },
  };
}

function buildOpening(
  { row, recordId }: PlannedRow,
  figure: number,
  context: ImportContext,
): ChangeInput {
  // The server refuses a second document with this id, so two devices cannot both post the figure.
  const id = deriveId(`opening:${context.kind}:${recordId}`);
  const { packCost, lot, producedOn, expiresOn, perPack = 1, balanceDate } = row;
  if (context.kind === 'products') {
    const line = {
      productId: recordId,
      qty: figure,
      perPack,
      packCost,
      lot,
      producedOn,
      expiresOn,
    };
    return {
      type: 'adjustment.post',
      data: { id, kind: 'opening', reason: context.note, lines: [line] },
    };
  }
  const at = balanceDate
    ? getTimeOnDate(balanceDate, context.now, context.utcOffsetMinutes)
    : undefined;
  const data = { id, kind: 'opening', amount: figure, at, note: context.note } as const;
  return context.kind === 'customers'
    ? { type: 'customerAdjustment.post', data: { ...data, customerId: recordId } }
    : { type: 'supplierAdjustment.post', data: { ...data, supplierId: recordId } };
}
