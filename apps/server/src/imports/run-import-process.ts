import { fork } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { noop } from 'es-toolkit';
import { HttpError } from '../http/errors.ts';
import type { FileErrorCode } from './import-error.ts';
import type { ImportReply } from './import-process.ts';
import type { ImportRequest } from './preview-import.ts';

/** The entry point is a sibling of this file in the source, and of the bundle after a build. */
const ENTRY_URL = new URL(`./import-process${extname(import.meta.filename)}`, import.meta.url);
const DEFAULT_LIMITS = { timeoutMs: 60_000, heapMegabytes: 768 };
const STATUS_CODES: Record<FileErrorCode, number> = {
  file_too_large: 413,
  too_many_rows: 413,
  file_unreadable: 400,
  file_empty: 400,
};

/**
 * Parses a file and returns the preview as JSON. It uses a process rather than a worker thread,
 * because a thread that exhausts its heap can abort the whole server.
 */
export async function runImportProcess(
  request: ImportRequest,
  limits: Partial<typeof DEFAULT_LIMITS> = {},
): Promise<Buffer> {
  const { timeoutMs, heapMegabytes } = { ...DEFAULT_LIMITS, ...limits };
  const child = fork(ENTRY_URL, {
    execArgv: [`--max-old-space-size=${heapMegabytes}`],
    // The parsers handle untrusted bytes, so they get none of the server's secrets.
    env: { TZ: 'UTC' },
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    timeout: timeoutMs,
    killSignal: 'SIGKILL',
  });
  const replies: ImportReply[] = [];
  let lastErrorOutput = '';
  child.on('message', (reply: ImportReply) => replies.push(reply));
  child.stderr?.on('data', (chunk) => (lastErrorOutput = String(chunk)));
  // A failed send means that the child has died, which its exit status reports below.
  child.send(request, noop);
  const [exitCode, signal] = await once(child, 'close');

  const [reply] = replies;
  if (reply && 'json' in reply) return reply.json;
  if (reply) throw new HttpError(STATUS_CODES[reply.code], reply.code, reply.message);
  if (signal) {
    throw new HttpError(
      413,
      'file_too_large',
      `parsing exceeded timeoutMs=${timeoutMs} or heapMegabytes=${heapMegabytes}`,
    );
  }
  throw new Error(`the import process exited with code=${exitCode}: ${lastErrorOutput}`);
}
