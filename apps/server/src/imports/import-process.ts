// The entry point of the child process that parses one file. run-import-process.ts starts it.

import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { FileError } from './import-error.ts';
import { previewImport } from './preview-import.ts';
import type { ImportRequest } from './preview-import.ts';

/** The preview is already JSON, so that the server's thread only copies bytes. */
export type ImportReply = { json: Buffer } | Pick<FileError, 'code' | 'message'>;

async function createReply(request: ImportRequest): Promise<ImportReply> {
  try {
    return { json: Buffer.from(JSON.stringify(await previewImport(request))) };
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    return { code: error.code, message: error.message };
  }
}

setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
const [request] = (await once(process, 'message')) as [ImportRequest];
process.send?.(await createReply(request));
