import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** For Playwright: the browser that CHROMIUM names, or else the first on the PATH. */
export function chromiumLaunchOptions() {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM ?? onPath.find(existsSync);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM to its path.');

  return { executablePath };
}
