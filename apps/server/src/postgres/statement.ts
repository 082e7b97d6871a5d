import type { PoolClient, QueryResultRow } from 'pg';

/** Bounds the memory that prepared statements take in each PostgreSQL backend. */
const MAX_PREPARED_STATEMENTS = 200;

const statementNames = new Map<string, string>();

/** Collects the parameters of a statement while its text is being built. */
export class Parameters {
  readonly values: unknown[] = [];

  /** Returns the placeholder for `value`. */
  bind(value: unknown, sqlType: string): string {
    return `$${this.values.push(value)}::${sqlType}`;
  }
}

/** Runs `text` as a prepared statement, because planning it costs more than executing it. */
export async function runStatement<Row extends QueryResultRow>(
  client: PoolClient,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return (await client.query<Row>({ name: statementNames.get(text), text, values })).rows;
}
