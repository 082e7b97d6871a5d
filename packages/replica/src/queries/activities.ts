import type { ActivityKind, TimeRange, Visible } from '@books/ledger';
import { Q } from '@nozbe/watermelondb';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { addDocumentSummaries } from './document-summaries.ts';
import type { DocumentSummary } from './document-summaries.ts';

/** `amount` is what was discounted or adjusted, or else the document's own amount. */
export type Activity = Visible<'activities'> & { summary?: DocumentSummary };

export interface ActivityFilter extends TimeRange {
  kind?: ActivityKind;
  createdBy?: string;
}

/** Lists activities by when they were done, newest first, whatever the date of their document. */
export async function listActivities(
  database: ShopDatabase,
  { from, to, kind, createdBy }: ActivityFilter,
  limit?: number,
): Promise<Activity[]> {
  const clauses: Q.Clause[] = [
    Q.where('createdAt', Q.gte(from)),
    Q.where('createdAt', Q.lt(to)),
    Q.sortBy('createdAt', Q.desc),
  ];
  if (kind) clauses.push(Q.where('kind', kind));
  if (createdBy) clauses.push(Q.where('createdBy', createdBy));
  if (limit) clauses.push(Q.take(limit));
  const activities = await database.listRecords('activities', ...clauses);
  return (await addDocumentSummaries(database, activities)).map((activity) => ({
    ...activity,
    amount: activity.amount ?? activity.summary?.amount,
  }));
}
