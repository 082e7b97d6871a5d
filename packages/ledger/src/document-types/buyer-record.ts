import * as v from 'valibot';
import {
  createNameSchema,
  documentShape,
  idSchema,
  labelSchema,
  makeOptional,
  phoneSchema,
} from '../changes/value-schemas.ts';
import type { DocumentType } from '../documents/document-type.ts';
import { isValidIdNumber } from '../goods/regulated-goods.ts';

const schema = v.object({
  ...documentShape,
  saleId: idSchema,
  name: createNameSchema(),
  phone: makeOptional(phoneSchema),
  idNumber: makeOptional(
    v.pipe(v.string(), v.check(isValidIdNumber, 'must be a resident ID number')),
  ),
  crop: makeOptional(labelSchema),
  purpose: makeOptional(labelSchema),
});

/**
 * Who bought the regulated goods of a sale. It is separate from the sale so that it can be added
 * later. When a sale has several, each field of a later one overrides that of an earlier one.
 */
export const buyerRecordType: DocumentType<'buyerRecords', v.InferOutput<typeof schema>> = {
  collection: 'buyerRecords',
  schema,
  requirement: 'member',
  voidRequirement: 'voidSale',
  // Staff cannot read `idNumber`, so they could not enter it again.
  getExtraVoidRequirement: ({ hasIdNumber }) => (hasIdNumber ? 'owner' : 'member'),

  planLoad: (plan, data) => plan.requestRecord('sales', data.saleId),

  createDocument: ({ books }, { saleId, name, phone, idNumber, crop, purpose }, header) => {
    const sale = books.get('sales', saleId);
    return {
      ...header,
      // A sale and all its corrections share their buyer records.
      saleId: (sale.original ?? sale).id,
      name,
      phone,
      idNumber,
      hasIdNumber: Boolean(idNumber),
      crop,
      purpose,
    };
  },
};
