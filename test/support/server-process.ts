import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import manifest from '../../package.json' with { type: 'json' };
import { ApiUser } from './api-user.ts';
import { SmtpInbox } from './smtp-inbox.ts';
import { createTestDatabase, TEST_AUTH_SECRET } from './test-server.ts';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../apps/server/dist');
const NODE_FLAGS = manifest.scripts.start.split(' ').filter((word) => word.startsWith('--'));

/** A process that runs one entry point of the built server, with only `env` as its environment. */
class ServerProcess {
  /** Standard output and standard error so far. */
  output = '';

  constructor(entryPoint, env, args = []) {
    this.child = spawn(
      process.execPath,
      [...NODE_FLAGS, path.join(BUILD_DIRECTORY, `${entryPoint}.js`), ...args],
      { env },
    );
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => (this.output += text));
    }
    this.exited = once(this.child, 'close').then(([exitCode]) => ({
      exitCode,
      output: this.output,
    }));
  }

  /** Resolves to the match, or rejects if the process exits without one. */
  waitForOutput(pattern) {
    return new Promise((resolve, reject) => {
      const resolveOnMatch = () => {
        const match = pattern.exec(this.output);
        if (!match) return;
        this.child.stdout.off('data', resolveOnMatch);
        resolve(match);
      };
      resolveOnMatch();
      this.child.stdout.on('data', resolveOnMatch);
      this.exited.then(({ output }) => reject(new Error(`the process exited: ${output}`)));
    });
  }

  /** Resolves to `{ exitCode, output }`. */
  stop(signal = 'SIGTERM') {
    this.child.kill(signal);
    return this.exited;
  }
}

/** Any number of built server processes that share a database and an SMTP server. */
export class Deployment {
  servers = [];

  static async create(database) {
    return Object.assign(new Deployment(), {
      database: database ?? (await createTestDatabase()),
      inbox: await SmtpInbox.start(),
    });
  }

  spawnServer(env) {
    const server = new ServerProcess('main', {
      DATABASE_URL: this.database.url,
      AUTH_SECRET: TEST_AUTH_SECRET,
      HOST: '127.0.0.1',
      PORT: '0',
      ...this.inbox.settings,
      ...env,
    });
    this.servers.push(server);
    return server;
  }

  async startServer(env) {
    const server = this.spawnServer(env);
    [, server.url] = await server.waitForOutput(/listening at (http:[^"]+)"/);
    return server;
  }

  signIn(server, contact = `${randomUUID()}@example.com`) {
    return ApiUser.signIn(server.url, contact, () => this.inbox.readCode(contact));
  }

  async createOwner(server) {
    return (await this.signIn(server)).createShop();
  }

  async dispose() {
    await Promise.all(this.servers.map((server) => server.stop('SIGKILL')));
    await this.inbox.close();
    await this.database.drop();
  }
}

/** Runs the built `audit-books` command. Resolves to `{ exitCode, output }`. */
export function runAudit(database, ...shopIds) {
  return new ServerProcess('audit-books', { DATABASE_URL: database.url }, shopIds).exited;
}
