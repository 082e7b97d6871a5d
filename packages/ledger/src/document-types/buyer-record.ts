import { object } from 'yup';
import type { InferType } from 'yup';
import {
  createNameSchema,
  documentShape,
  idSchema,
  labelSchema,
  phoneSchema,
} from '../changes/value-schemas.ts';
import type { DocumentType } from '../documents/document-type.ts';

const schema = object({
  ...documentShape,
  saleId: idSchema.required(),
  name: createNameSchema().required(),
  phone: phoneSchema,
  idNumber: labelSchema,
  crop: labelSchema,
  purpose: labelSchema,
});

/**
 * Who bought the regulated goods of a sale. It is separate from the sale so that it can be added
 * later. When a sale has several, each field of a later one overrides that of an earlier one.
 */
export const buyerRecordType: DocumentType<'buyerRecords', InferType<typeof schema>> = {
  collection: 'buyerRecords',
  schema,
  requirement: 'member',
  voidRequirement: 'voidSale',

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
