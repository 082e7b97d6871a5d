import {
  IMPORT_FIELDS,
  IMPORT_KINDS,
  IMPORT_LIMITS,
  IMPORT_REQUIREMENTS,
  parseWithSchema,
} from '@books/ledger';
import type { ImportKind } from '@books/ledger';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';
import * as v from 'valibot';
import { HttpError } from '../http/errors.ts';
import type { Services } from '../services.ts';
import { authorizeMember, getAuthor } from '../shops/membership.ts';
import { runImportProcess } from './run-import-process.ts';

const MAX_RUNNING_IMPORTS = 2;
/** Each waiting import holds its file in memory. */
const MAX_WAITING_IMPORTS = 16;

const querySchema = v.object({
  sheet: v.optional(v.pipe(v.string(), v.digits('must be a sheet index'), v.transform(Number))),
  columns: v.optional(v.string()),
});

/** `columns` lists each column's field, with nothing between the commas for an unused one. */
function parseQuery(kind: ImportKind, query: unknown) {
  const { sheet, columns } = parseWithSchema(querySchema, query);
  const fieldSchema = v.picklist(IMPORT_FIELDS[kind], `in columns must be a field of ${kind}`);
  const fields = columns
    ?.split(',')
    .map((field) => (field ? parseWithSchema(fieldSchema, field) : null));
  return { sheetIndex: sheet, fields };
}

/** A plugin, so that its body parser applies to these routes only. */
export async function registerImportRoutes(
  scope: FastifyInstance,
  { shopStore }: Services,
): Promise<void> {
  const limitImports = pLimit(MAX_RUNNING_IMPORTS);
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  for (const kind of IMPORT_KINDS) {
    scope.route<{ Body: Buffer | undefined }>({
      method: 'POST',
      url: `/shops/:shopId/imports/${kind}`,
      bodyLimit: IMPORT_LIMITS.fileBytes,
      async preParsing(request) {
        await authorizeMember(shopStore, getAuthor(request), IMPORT_REQUIREMENTS[kind]);
      },
      async handler({ body: bytes = Buffer.alloc(0), query }, reply) {
        if (limitImports.pendingCount >= MAX_WAITING_IMPORTS) {
          throw new HttpError(
            429,
            'rate_limited',
            `${MAX_WAITING_IMPORTS} imports are already waiting`,
          );
        }
        const request = { kind, bytes, ...parseQuery(kind, query) };
        const json = await limitImports(() => runImportProcess(request));
        return reply.type('application/json; charset=utf-8').send(json);
      },
    });
  }
}
