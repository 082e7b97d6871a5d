import type { TimeRange } from '@books/ledger';
import { groupBy, orderBy, sum, sumBy } from 'es-toolkit';
import type { ShopDatabase } from '../storage/shop-database.ts';
import { NO_LIMIT } from './bounds.ts';
import { addDocumentSummaries } from './document-summaries.ts';
import type { DocumentSummary } from './document-summaries.ts';
import type { DocumentReference } from './documents.ts';
import { listFigureSources } from './figure-sources.ts';
import type { Figure, FigureSource } from './figure-sources.ts';

/** One document's part of a figure. */
export interface FigureDocument extends DocumentReference {
  at: number;
  amount: number;
  /** Null unless the figure is of sales and the device knows the cost. */
  profit: number | null;
  /** Adds up only when the figure is of one product. */
  qty: number;
  summary?: DocumentSummary;
}

function createFromClause({ table, conditions }: FigureSource) {
  const tests = [`l.status = 'posted'`, ...conditions.map(({ sql }) => sql)];
  return {
    sql: `from ${table} l where ${tests.join(' and ')}`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

export async function getFigureTotal(
  database: ShopDatabase,
  figure: Figure,
  { from, to }: TimeRange,
): Promise<number> {
  const totals = listFigureSources(figure).map(async (source) => {
    const { sql, parameters } = createFromClause(source);
    const [row] = await database.selectRows<{ total: number | null }>(
      `select sum(${source.amountSql}) as total ${sql} and l.at >= ? and l.at < ?`,
      [...parameters, from, to],
    );
    return row?.total ?? 0;
  });
  return sum(await Promise.all(totals));
}

/** Lists the newest `limit` documents behind `figure`. The amounts of all of them add up to it. */
export async function listFigureDocuments(
  database: ShopDatabase,
  figure: Figure,
  range: TimeRange,
  limit?: number,
): Promise<FigureDocument[]> {
  const partsBySource = await Promise.all(
    listFigureSources(figure).map((source) => listSourceParts(database, source, range, limit)),
  );
  const partsByDocument = groupBy(partsBySource.flat(), (part) => part.documentId);
  const documents = Object.values(partsByDocument).map((parts) => ({
    ...(parts[0] as FigureDocument),
    amount: sumBy(parts, (part) => part.amount),
  }));
  const newest = orderBy(documents, ['at', 'documentId'], ['desc', 'desc']).slice(0, limit);
  return addDocumentSummaries(database, newest);
}

function listSourceParts(
  database: ShopDatabase,
  source: FigureSource,
  { from, to }: TimeRange,
  limit = NO_LIMIT,
): Promise<FigureDocument[]> {
  const { sql, parameters } = createFromClause(source);
  const { amountSql, profitSql = 'null', qtySql = '0' } = source;
  // The subquery finds where the page starts from the index alone, so that only the page's rows
  // are read from the table and grouped.
  return database.selectRows(
    `select l.collection, l.documentId, l.at, coalesce(sum(${amountSql}), 0) as amount,
            sum(${profitSql}) as profit, sum(${qtySql}) as qty
     ${sql} and l.at < ? and l.at >= (
       select min(at)
       from (select distinct l.at ${sql} and l.at >= ? and l.at < ? order by l.at desc limit ?)
     )
     group by l.documentId`,
    [...parameters, to, ...parameters, from, to, limit],
  );
}
