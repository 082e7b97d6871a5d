import type { PoolClient, QueryResultRow } from 'pg';

/** Bounds the memory that prepared statements take in each PostgreSQL backend. */
const MAX_PREPARED_STATEMENTS = 200;
/** Rare combinations of tables must not use up the prepared statements. */
const USES_BEFORE_PREPARING = 10;
const MAX_COUNTED_STATEMENTS = 500;

const statementNames = new Map<string, string>();
const useCounts = new Map<string, number>();

/** Collects the parameters of a statement while its text is being built. */
export class Parameters {
  readonly values: unknown[] = [];

  /** Returns the placeholder for `value`. */
  bind(value: unknown, sqlType: string): string {
    return `$${this.values.push(value)}::${sqlType}`;
  }
}

/** Prepares `text` once it is frequent, because planning it costs more than executing it. */
export async function runStatement<Row extends QueryResultRow>(
  client: PoolClient,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  return (await client.query<Row>({ name: getStatementName(text), text, values })).rows;
}

export async function selectIds(
  client: PoolClient,
  text: string,
  values: unknown[],
): Promise<string[]> {
  return (await runStatement<{ id: string }>(client, text, values)).map(({ id }) => id);
}

function getStatementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    if (useCounts.size >= MAX_COUNTED_STATEMENTS) useCounts.clear();
    const useCount = (useCounts.get(text) ?? 0) + 1;
    useCounts.set(text, useCount);
    if (useCount >= USES_BEFORE_PREPARING)
      statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}
