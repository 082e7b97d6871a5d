import { randomUUID } from 'node:crypto';
import { readConfig } from '@books/server/config';
import { startServer } from '@books/server/start-server';
import { Client } from 'pg';
import { createDatabase, dropDatabase } from '../../dev/databases.ts';
import { ApiUser } from './api-user.ts';

export const TEST_AUTH_SECRET = 'secret-for-tests-only';

export async function createTestDatabase() {
  const name = `farm_books_test_${randomUUID().replaceAll('-', '')}`;
  return { ...openDatabase(await createDatabase(name)), drop: () => dropDatabase(name) };
}

/** Each `query` runs on a connection of its own. */
export function openDatabase(url) {
  return {
    url,
    async query(sql, values) {
      const client = await new Client(url).connect();
      return (await client.query(sql, values).finally(() => client.end())).rows;
    },
  };
}

/** The real server, in this process, on a throw-away database. It captures sign-in codes. */
export class TestServer {
  codes = new Map();
  /** Added to the server's clock. */
  clockOffset = 0;
  port = 0;

  /** `env` holds settings, and `database` replaces the empty one. The rest go to `startServer`. */
  static async start({ env, database, ...options } = {}) {
    const server = Object.assign(new TestServer(), {
      env,
      options,
      database: database ?? (await createTestDatabase()),
    });
    await server.listen();
    return server;
  }

  /** Starts listening, on the same port as before if it has been stopped. */
  async listen() {
    this.app = await startServer({
      config: readConfig({
        DATABASE_URL: this.database.url,
        AUTH_SECRET: TEST_AUTH_SECRET,
        HOST: '127.0.0.1',
        PORT: String(this.port),
        LOG_LEVEL: 'error',
        // Every test user signs in from the loopback address.
        CODES_PER_ADDRESS_PER_HOUR: '1000000',
        ...this.env,
      }),
      codeSender: { send: async (contact, code) => this.codes.set(contact, code) },
      getTime: () => Date.now() + this.clockOffset,
      ...this.options,
    });
    this.port = this.app.server.address().port;
    this.url = `http://127.0.0.1:${this.port}`;
  }

  async stopListening() {
    await this.app?.close();
    this.app = undefined;
  }

  async dispose() {
    await this.stopListening();
    await this.database.drop();
  }

  signIn(contact = `${randomUUID()}@example.com`) {
    return ApiUser.signIn(this.url, contact, () => this.codes.get(contact));
  }

  /** Signs in a new user and creates a shop for them. */
  async createOwner(shopName) {
    return (await this.signIn()).createShop(shopName);
  }

  /** Signs in a new user and has them join the shop of `owner`. */
  async createStaff(owner, perms) {
    return (await this.signIn()).joinShop(await owner.createInvite(perms));
  }
}
