import { Database, Model, Q } from '@nozbe/watermelondb';
import { keyBy } from 'es-toolkit';
import { Subject } from 'rxjs';
import { decodeRow, decodeRowJson, getRowJsonSql } from './rows.ts';
import { MIGRATIONS, SCHEMA, TABLES } from './schema.ts';
import type { Table, TableRecords } from './schema.ts';
import type { SqlDriver, SqlRow, SqlValue } from './sql-driver.ts';
import { createSqliteAdapter } from './sqlite-adapter.ts';
import { WriteBatch } from './write-batch.ts';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type.js';

// A commit must survive power loss, and erased figures must not linger in free pages.
// Keeping the only connection's lock saves several file operations on every statement.
// In the browser a write costs about the same whatever its size, so pages are larger than usual.
export const CONNECTION_SETTINGS = `
  pragma page_size = 16384;
  pragma locking_mode = exclusive;
  pragma journal_mode = truncate;
  pragma synchronous = full;
  pragma secure_delete = on;
  pragma temp_store = memory;
  pragma cache_size = -16000;`;

const MODEL_CLASSES = TABLES.map((table) => Object.assign(class extends Model {}, { table }));

/**
 * One user's copy of one shop, in WatermelonDB. Rows are read and written raw, because its model
 * cache would keep every row of a shop's history in memory.
 */
export class ShopDatabase {
  /** Emits the tables that each committed transaction wrote. */
  readonly commits = new Subject<ReadonlySet<Table>>();
  private readonly watermelon: Database;
  private readonly driver: SqlDriver;
  /** The JSON of each setting that this connection has committed. No other one can write. */
  private readonly committedSettings = new Map<string, string>();
  private readonly lastSettingWrites = new Map<string, Promise<void>>();

  private constructor(watermelon: Database, driver: SqlDriver) {
    this.watermelon = watermelon;
    this.driver = driver;
  }

  static async open(driver: SqlDriver): Promise<ShopDatabase> {
    try {
      await driver.executeScript(CONNECTION_SETTINGS);
      const adapter = await createSqliteAdapter(driver, SCHEMA, MIGRATIONS);
      return new ShopDatabase(new Database({ adapter, modelClasses: MODEL_CLASSES }), driver);
    } catch (error) {
      // The connection's exclusive lock would make the next attempt fail too.
      await driver.close();
      throw error;
    }
  }

  async listRecords<Name extends Table>(
    table: Name,
    ...clauses: Q.Clause[]
  ): Promise<TableRecords[Name][]> {
    const rows: SqlRow[] = await this.watermelon.get(table).query(clauses).unsafeFetchRaw();
    return rows.map((row) => decodeRow(table, row));
  }

  /** Lists records by SQL that selects whole rows of `table`. */
  async listBySql<Name extends Table>(
    table: Name,
    sql: string,
    parameters: SqlValue[] = [],
  ): Promise<TableRecords[Name][]> {
    const rows = await this.selectRows<{ rowJson: string }>(
      `select ${getRowJsonSql(table)} as rowJson from (${sql})`,
      parameters,
    );
    return rows.map(({ rowJson }) => decodeRowJson(table, rowJson));
  }

  async listByIds<Name extends Table>(
    table: Name,
    ids: readonly (string | undefined)[],
  ): Promise<TableRecords[Name][]> {
    if (ids.every((id) => id === undefined)) return [];
    const sql = `select * from "${table}" where id in (select value from json_each(?))`;
    return this.listBySql(table, sql, [JSON.stringify(ids)]);
  }

  async indexByIds<Name extends Table>(
    table: Name,
    ids: readonly (string | undefined)[],
  ): Promise<Record<string, TableRecords[Name]>> {
    return keyBy(await this.listByIds(table, ids), (record) => record.id);
  }

  async findRecord<Name extends Table>(
    table: Name,
    id: string | undefined,
  ): Promise<TableRecords[Name] | undefined> {
    return id === undefined ? undefined : (await this.listByIds(table, [id]))[0];
  }

  countRecords(table: Table, ...clauses: Q.Clause[]): Promise<number> {
    return this.watermelon.get(table).query(clauses).fetchCount();
  }

  /** Runs SQL whose rows are not records, such as an aggregate. */
  selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    // WatermelonDB starts every query from a table, which raw SQL then ignores.
    return this.watermelon
      .get('settings')
      .query(Q.unsafeSqlQuery(sql, parameters))
      .unsafeFetchRaw();
  }

  async getSetting<Value>(key: string): Promise<Value | undefined> {
    const json = this.committedSettings.get(key);
    if (json !== undefined) return JSON.parse(json);
    return (await this.findRecord('settings', key))?.value as Value | undefined;
  }

  /** Reads `key` after its queued `putSetting` calls. It would deadlock inside `runWrite`. */
  async getLatestSetting<Value>(key: string): Promise<Value | undefined> {
    await Promise.allSettled([this.lastSettingWrites.get(key)]);
    return this.getSetting(key);
  }

  putSetting(key: string, value: unknown): Promise<void> {
    const write = this.runWrite(async (batch) => batch.putSetting(key, value));
    this.lastSettingWrites.set(key, write);
    return write;
  }

  /** Runs `action` as the only writer, then commits its batch in one transaction. */
  runWrite<Result>(action: (batch: WriteBatch) => Promise<Result>): Promise<Result> {
    return this.watermelon.write(async () => {
      const batch = new WriteBatch();
      const result = await action(batch);
      if (batch.writesByTable.size > 0) await this.commitBatch(batch);
      return result;
    });
  }

  /** Closes the connection after the writes that are already queued. */
  close(): Promise<void> {
    return this.runWrite(() => this.driver.close());
  }

  private async commitBatch(batch: WriteBatch): Promise<void> {
    const settings = batch.writesByTable.get('settings')?.records ?? [];
    // During the commit, and after it fails, only SQLite knows the values of these settings.
    for (const [key] of settings) this.committedSettings.delete(key);
    await this.watermelon.adapter.batch(batch.listOperations() as BatchOperation[]);
    for (const [key, setting] of settings) {
      if (setting && 'value' in setting)
        this.committedSettings.set(key, JSON.stringify(setting.value));
    }
    this.commits.next(new Set(batch.writesByTable.keys()));
  }
}
