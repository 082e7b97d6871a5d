// Writes a dump of a small shop in the current format, and what its device would remember.
// Run it once for each release that adds a migration, and never regenerate a released fixture:
//   npm run fixture:server -- format-2

import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { TestServer } from '../../../../test/support/test-server.ts';
import { seedEveryCollection } from '../sample-shop.ts';

const outputPath = path.join(import.meta.dirname, process.argv[2]);

const server = await TestServer.start();
const owner = await (await server.signIn('owner@example.com')).createShop();
await seedEveryCollection(owner);
const inviteCode = await owner.createInvite();
const { cursor } = await owner.pullBooks();
const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', server.database.url], {
  encoding: 'utf8',
});
await server.dispose();

// The test loads the dump without psql, so its meta-commands are dropped, as are the comments.
const statements = dump.split('\n').filter((line) => !/^(\\|--|$)/.test(line));
const { contact, session, shopId } = owner;
const state = { createdAt: Date.now(), contact, session, shopId, cursor, inviteCode };
await writeFile(`${outputPath}.sql`, `${statements.join('\n')}\n`);
await writeFile(`${outputPath}.json`, `${JSON.stringify(state, undefined, 2)}\n`);
