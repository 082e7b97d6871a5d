import * as v from 'valibot';
import type { ChangeHandler } from '../changes/handler.ts';
import {
  createListSchema,
  createNameSchema,
  dateSchema,
  idSchema,
  makeOptional,
  moneySchema,
} from '../changes/value-schemas.ts';
import { LIMITS } from '../limits.ts';
import type { Stored } from '../records/collections.ts';
import { RefusalError } from '../refusal.ts';
import { mergeFields } from './merge-fields.ts';
import { addRevision } from './revisions.ts';

const PRICE_FIELDS = ['start', 'end', 'active', 'items'] as const;

const schema = v.object({
  id: idSchema,
  name: makeOptional(createNameSchema()),
  start: makeOptional(dateSchema),
  end: makeOptional(dateSchema),
  active: makeOptional(v.boolean()),
  items: makeOptional(
    createListSchema(
      v.object({ productId: idSchema, packPrice: moneySchema, loosePrice: moneySchema }),
      0,
      LIMITS.itemsPerPromotion,
    ),
  ),
});

type PromotionData = v.InferOutput<typeof schema>;

export const savePromotionHandler: ChangeHandler<PromotionData> = {
  schema,
  requirement: 'promotions',
  planLoad(plan, { data }) {
    plan.requestRecord('promotions', data.id);
    for (const item of data.items ?? []) plan.requestRecord('products', item.productId);
  },
  apply({ books, createdAt }, data) {
    const { id, ...edits } = data;
    assertDateRange(edits);
    // `get` refuses an unknown product.
    for (const item of edits.items ?? []) books.get('products', item.productId);

    const existing = books.find('promotions', id);
    const promotion = mergeFields(existing ?? createPromotion(data), edits, createdAt);
    assertDateRange(promotion);
    const revised = addRevision(promotion, existing ? edits : promotion, PRICE_FIELDS, createdAt);
    books.put('promotions', revised);
  },
};

function assertDateRange({ start, end }: { start?: string; end?: string }): void {
  if (start && end && start > end) {
    throw new RefusalError('invalid_date_range', `start=${start} is after end=${end}`);
  }
}

function createPromotion({ id, name, start, end }: PromotionData): Stored<'promotions'> {
  if (!name || !start || !end) {
    throw new RefusalError(
      'unknown_reference',
      `promotions has no id=${id}, and a new promotion requires name, start and end`,
    );
  }
  return { id, name, start, end, active: true, items: [], fieldTimes: {}, revisions: [] };
}
