import which from 'which';

/** A problem with the developer's machine. Its message is printed without a stack trace. */
export class SetupError extends Error {}

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findGo(): string {
  const path = which.sync('go', { nothrow: true });
  if (!path) throw new SetupError('Go is not on PATH. Install it from https://go.dev/dl/.');
  return path;
}

function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const path = commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new SetupError(
      `Chromium was not found (tried ${commands.join(', ')}). Install it or set CHROMIUM_PATH.`,
    );
  }
  return path;
}

/** Playwright options for the installed Chromium, with its own network traffic turned off. */
export function getChromiumLaunchOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--no-first-run',
    ],
  };
}
