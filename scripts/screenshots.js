// Takes the README's pictures from the demo.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from './chromium.js';
import { rootDirectory, serverProgram } from './paths.js';
import { prepare } from './prepare.js';
import { startTemporaryServer } from './temporaryServer.js';

await prepare({ webApp: true });
const server = await startTemporaryServer({ command: [serverProgram, 'serve', '--demo'] });
const browser = await chromium.launch(chromiumLaunchOptions());

/**
 * @param {string} name
 * @param {import('@playwright/test').BrowserContextOptions} device
 * @param {['link' | 'button', RegExp][]} steps
 */
async function shoot(name, device, steps) {
  const page = await browser.newPage(device);
  await page.goto(server.url);
  await page.getByRole('button', { name: /a member$/ }).click();
  for (const [role, label] of steps) await page.getByRole(role, { name: label }).first().click();

  await page.mouse.move(0, 0);
  await page.waitForTimeout(1000);
  await page.screenshot({ path: join(rootDirectory, `docs/images/${name}.png`) });
}

try {
  await shoot('desktop', { viewport: { width: 1280, height: 720 } }, [
    ['link', /^My List/],
    ['button', /^Renegotiate/],
  ]);
  await shoot('phone', { viewport: { width: 390, height: 720 }, colorScheme: 'dark' }, [
    ['button', /^Reports/],
    ['button', /\d+ done/],
  ]);
} finally {
  await browser.close();
  await server.stop();
}
