import { chromium, type Browser } from '@playwright/test';
import { getLaunchOptions } from './browser';
import prepareTests from './globalSetup';
import { startStack, type Stack } from './stack';

/** Runs a command-line tool with a browser and a stack, and stops both afterwards, also on Ctrl-C. */
export function runWithStack(
  options: Parameters<typeof startStack>[0],
  runCommand: (browser: Browser, stack: Stack) => Promise<void>,
): void {
  async function runAndStop(): Promise<void> {
    await prepareTests();
    const browser = await chromium.launch({ ...getLaunchOptions(), handleSIGINT: false });
    const stack = await startStack(options);
    const interruption = new Promise((_, reject) =>
      process.on('SIGINT', () => reject(new Error('Interrupted'))),
    );
    await Promise.race([runCommand(browser, stack), interruption]).finally(() =>
      Promise.all([browser.close(), stack.stop()]),
    );
  }

  runAndStop().then(
    () => process.exit(),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
