import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { TEST_LOGIN } from '../testLogin';
import { startBackend, type Backend } from './backend';
import type { RunningProcess } from './childProcess';
import { ensureDatabase } from './database';
import { startMetro } from './expo';
import { DATA_DIRECTORY } from './paths';
import { findGo, SetupError } from './prerequisites';
import { createTestLogin, publishSampleAnnouncements } from './seedServer';
import { readDevSettings, type DevSettings } from './settings';
import { Teardown } from './teardown';
import { DEV_VERIFIER_DIRECTORY, watchVerifier } from './verifierBuild';

const createLogger = (name: string) => (line: string) => {
  if (line.trim()) console.log(`[${name}] ${line}`);
};

const getServerUrl = ({ lanHost, serverPort }: DevSettings) =>
  `http://${lanHost ?? '127.0.0.1'}:${serverPort}`;

function startDevBackend(settings: DevSettings): Promise<Backend> {
  const { databaseUrl, lanHost, serverPort, previewPort, inboxPort } = settings;
  return startBackend({
    databaseUrl,
    stateDirectory: join(DATA_DIRECTORY, 'server'),
    port: serverPort,
    inboxPort,
    env: {
      HTTP_ADDRESS: `${lanHost ? '0.0.0.0' : '127.0.0.1'}:${serverPort}`,
      PUBLIC_URL: getServerUrl(settings),
      CORS_ORIGINS: `http://127.0.0.1:${previewPort},http://localhost:${previewPort}`,
      VERIFIER_DIRECTORY: DEV_VERIFIER_DIRECTORY,
    },
    onOutputLine: createLogger('server'),
    onMail: ({ to, subject, text }) => console.log(`[mail] To ${to.join()}: ${subject}\n${text}`),
  });
}

function printAddresses(settings: DevSettings, backend: Backend): void {
  console.log(`
Roadseal is running. Press Ctrl-C to stop.

  Preview          http://127.0.0.1:${settings.previewPort}/preview
  Test login       ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  Reviewer's page  ${getServerUrl(settings)}/verify
  Server           ${getServerUrl(settings)}
  Mail inbox       ${backend.mail.inboxUrl}
  Metro (phone)    http://${settings.lanHost ?? '127.0.0.1'}:${settings.metroPort}
`);
}

/** Starts everything, and rejects when one of the processes exits. */
async function runProcesses(teardown: Teardown): Promise<never> {
  findGo();
  const settings = await readDevSettings();
  await ensureDatabase(settings.databaseUrl);
  await mkdir(DEV_VERIFIER_DIRECTORY, { recursive: true });

  console.log('Building the server…');
  const backend = await startDevBackend(settings);
  teardown.addStep(backend.stop);
  await createTestLogin(backend);
  await publishSampleAnnouncements(backend);

  const exits = [backend.server.exited];
  const addProcess = (child: RunningProcess) => {
    teardown.addStep(child.stop);
    exits.push(child.exited);
  };
  teardown.addStep(await watchVerifier(createLogger('verifier')));
  addProcess(
    await startMetro({
      projectDirectory: 'dev',
      port: settings.previewPort,
      args: ['--localhost'],
      env: {
        EXPO_PUBLIC_PREVIEW_SERVER_URL: backend.url,
        EXPO_PUBLIC_PREVIEW_ISSUER_URL: backend.issuerUrl,
      },
      onOutputLine: createLogger('preview'),
    }),
  );
  addProcess(
    await startMetro({
      projectDirectory: '.',
      port: settings.metroPort,
      args: ['--dev-client', settings.lanHost ? '--lan' : '--localhost'],
      env: {
        EXPO_PUBLIC_SERVER_URL: getServerUrl(settings),
        REACT_NATIVE_PACKAGER_HOSTNAME: settings.lanHost ?? undefined,
      },
      onOutputLine: createLogger('phone'),
    }),
  );
  printAddresses(settings, backend);
  throw new Error(await Promise.race(exits));
}

async function main(): Promise<void> {
  const teardown = new Teardown();
  try {
    await Promise.race([runProcesses(teardown), once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  } catch (error) {
    console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
    process.exitCode = 1;
  }
  await teardown.runSteps();
  // Exiting also ends a process that was still starting.
  process.exit();
}

void main();
