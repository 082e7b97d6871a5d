import { DatabaseSync } from 'node:sqlite';
import { memoize } from 'es-toolkit';

export class SimulatedStorageError extends Error {}

/** A `SqlDriver` on real SQLite that outlives its phone's restarts, and fails on demand. */
export class SimulatedStorage {
  prepareStatement = memoize((sql) => this.connection.prepare(sql));
  /** The number of statements that succeed before the next failure. */
  remainingStatementCount = Infinity;
  /** A crash fails every later statement too, the rollback included. */
  isFailureCrash = false;

  constructor(filePath = ':memory:') {
    this.connection = new DatabaseSync(filePath);
  }

  scheduleFailure(statementCount, isCrash) {
    this.remainingStatementCount = statementCount;
    this.isFailureCrash = isCrash;
  }

  hasCrashed = () => this.isFailureCrash && this.remainingStatementCount < 0;

  /** Does what SQLite does with the journal of an interrupted transaction. */
  recoverFromCrash() {
    this.remainingStatementCount = Infinity;
    if (this.connection.isTransaction) this.connection.exec('rollback');
  }

  async executeScript(sql) {
    this.countStatement();
    this.connection.exec(sql);
  }

  async executeQuery(sql, parameters) {
    this.countStatement();
    return this.prepareStatement(sql).all(...parameters);
  }

  async close() {
    this.connection.close();
  }

  countStatement() {
    if (this.remainingStatementCount-- === 0 || this.hasCrashed())
      throw new SimulatedStorageError();
  }
}
