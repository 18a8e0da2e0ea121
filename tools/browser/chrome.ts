import { chromium } from '@playwright/test';
import { Launcher } from 'chrome-launcher';
import { existsSync } from 'node:fs';

/** An installed Chrome or Chromium, or Playwright's own. CHROME_PATH names a particular one. */
export function findChrome(): string | undefined {
  const candidates = [process.env.CHROME_PATH, ...installations(), chromium.executablePath()];
  return candidates.find((path) => path && existsSync(path));
}

function installations(): string[] {
  try {
    return Launcher.getInstallations();
  } catch {
    // On Linux, the launcher throws where there is none.
    return [];
  }
}
