import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { openDatabase } from './test-server.ts';

const runFile = promisify(execFile);

const NOBODY_ID = 65534;
/** PostgreSQL refuses to run as root. */
const SYSTEM_USER = process.getuid() === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : undefined;

/** A throw-away PostgreSQL server on loopback, with the superuser `postgres` and the role `books`. */
export class PostgresCluster {
  password = randomUUID();

  static async create() {
    const cluster = Object.assign(new PostgresCluster(), {
      binaryDirectory: (await runFile('pg_config', ['--bindir'])).stdout.trim(),
      directory: await mkdtemp(path.join(tmpdir(), 'farm-books-postgres-')),
    });
    await cluster.initialize();
    cluster.port = await findFreePort();
    await cluster.start();
    await cluster.runAsSuperuser(`create role books login password '${cluster.password}'`);
    return cluster;
  }

  /** Runs one of PostgreSQL's programs in the cluster's directory. */
  runProgram(name, ...args) {
    return runFile(path.join(this.binaryDirectory, name), args, {
      cwd: this.directory,
      env: { PATH: process.env.PATH, LC_ALL: 'C' },
      ...SYSTEM_USER,
    });
  }

  async initialize() {
    if (SYSTEM_USER) await chown(this.directory, SYSTEM_USER.uid, SYSTEM_USER.gid);
    await writeFile(path.join(this.directory, 'password'), this.password);
    const authentication = ['--username=postgres', '--pwfile=password', '--auth=scram-sha-256'];
    await this.runProgram(
      'initdb',
      '--pgdata=data',
      '--encoding=UTF8',
      '--no-sync',
      ...authentication,
    );
  }

  start() {
    const options = `-h 127.0.0.1 -p ${this.port} -c unix_socket_directories=`;
    return this.runProgram('pg_ctl', 'start', '--pgdata=data', '--log=log', `--options=${options}`);
  }

  /** The mode `immediate` acts like a crash: the next start recovers from the write-ahead log. */
  stop(mode) {
    return this.runProgram('pg_ctl', 'stop', '--pgdata=data', `--mode=${mode}`);
  }

  getUrl(role, databaseName) {
    return `postgresql://${role}:${this.password}@127.0.0.1:${this.port}/${databaseName}`;
  }

  runAsSuperuser(sql) {
    return openDatabase(this.getUrl('postgres', 'postgres')).query(sql);
  }

  /** Creates a database that `role` owns, and opens it as that role. */
  async createDatabase(role) {
    const name = `books_${randomUUID().replaceAll('-', '')}`;
    await this.runAsSuperuser(`create database ${name} owner ${role}`);
    return {
      ...openDatabase(this.getUrl(role, name)),
      drop: () => this.runAsSuperuser(`drop database ${name} with (force)`),
    };
  }

  async dispose() {
    await this.stop('immediate').finally(() => rm(this.directory, { recursive: true }));
  }
}

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}
