import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { readInteger } from '@books/server/config';
import { closeOnSignal, startServer } from '@books/server/start-server';
import { runCommand } from '@books/server/startup-error';
import { prepareDevelopmentConfig } from './config.ts';
import { loggingCodeSender } from './logging-code-sender.ts';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../apps/mobile/');

function startExpo(port: number, apiUrl: string) {
  const cliPath = createRequire(MOBILE_DIRECTORY).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, 'start', '--port', String(port)], {
    cwd: MOBILE_DIRECTORY,
    stdio: 'inherit',
    // Offline mode skips Expo's account and version checks, which need its servers.
    env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: apiUrl, ...process.env },
  });
}

await runCommand(async () => {
  const config = await prepareDevelopmentConfig();
  const appPort = readInteger(process.env, 'APP_PORT', 8081);
  const appUrl = `http://localhost:${appPort}`;
  const server = await startServer({
    config,
    codeSender: loggingCodeSender,
    allowedOrigins: [appUrl, `http://127.0.0.1:${appPort}`],
  });
  closeOnSignal(server);

  const expo = startExpo(appPort, `http://localhost:${config.port}`);
  expo.once('exit', () => void server.close());
  server.server.once('close', () => expo.kill());
  console.log(`\nOpen the app at ${appUrl}. Sign-in codes are printed here.\n`);
});
