import path from 'node:path';
import { readConfig } from './config.ts';
import { createCodeSender } from './senders/create-code-sender.ts';
import { closeOnSignal, startServer } from './start-server.ts';
import { runCommand } from './startup-error.ts';

await runCommand(async () => {
  const server = await startServer({
    config: readConfig(process.env),
    codeSender: await createCodeSender(process.env),
    webDirectory: path.join(import.meta.dirname, '../../mobile/dist/web'),
  });
  closeOnSignal(server);
});
