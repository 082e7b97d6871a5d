import { IMPORT_LIMITS } from '@books/ledger';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { Deployment } from '../../../test/support/server-process.ts';
import { TestServer } from '../../../test/support/test-server.ts';
import { buildWorkbook, requestImport } from '../../../test/support/workbooks.ts';
import { runImportProcess } from '../src/imports/run-import-process.ts';

const CSV = '名称,欠款\n客户甲,80';

let server, owner;
beforeAll(async () => {
  server = await TestServer.start();
  owner = await server.createOwner();
});
afterAll(() => server.dispose());

test('the route answers with rows and writes nothing', async () => {
  const { rows } = await requestImport(owner, 'customers', CSV);

  expect(rows).toEqual([{ name: '客户甲', balance: 8000 }]);
  expect((await owner.pullBooks()).customers).toEqual([]);
});

test('the built server parses a file too', async () => {
  const deployment = await Deployment.create();
  onTestFinished(() => deployment.dispose());
  const user = await deployment.createOwner(await deployment.startServer());

  expect((await requestImport(user, 'customers', CSV)).rows).toHaveLength(1);
});

test('the query chooses the sheet and the meaning of each column', async () => {
  const workbook = buildWorkbook({
    商品: [['名称'], ['尿素']],
    仓库: [
      ['名称', '仓库1', '数量'],
      ['复合肥', 3, 9],
    ],
  });

  const { rows } = await requestImport(owner, 'products', workbook, '?sheet=1&columns=name,stock,');

  expect(rows).toEqual([{ name: '复合肥', stock: 3000 }]);
});

test('a field of another kind is refused', async () => {
  await expect(requestImport(owner, 'customers', CSV, '?columns=name,stock')).rejects.toMatchObject(
    { status: 400 },
  );
});

test('each kind needs the permission to save it', async () => {
  const staff = await server.createStaff(owner, { manageProducts: true });

  await expect(requestImport(staff, 'customers', CSV)).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

test('an empty body is an empty file', async () => {
  await expect(requestImport(owner, 'customers', '')).rejects.toMatchObject({
    status: 400,
    code: 'file_empty',
  });
});

test('a body over 10 MB is refused', async () => {
  const response = await server.app.inject({
    method: 'POST',
    url: `/shops/${owner.shopId}/imports/customers`,
    headers: {
      authorization: `Bearer ${owner.session.sessionToken}`,
      'content-type': 'application/octet-stream',
    },
    body: Buffer.alloc(IMPORT_LIMITS.fileBytes + 1),
  });

  expect(response.statusCode).toBe(413);
});

test.each([{ timeoutMs: 1 }, { heapMegabytes: 8 }])(
  'a parser that exceeds %j is ended',
  async (limits) => {
    const request = { kind: 'customers', bytes: Buffer.from(CSV) };

    await expect(runImportProcess(request, limits)).rejects.toMatchObject({
      code: 'file_too_large',
    });
  },
);
