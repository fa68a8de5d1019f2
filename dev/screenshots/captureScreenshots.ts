/**
 * Usage: npm run screenshots -- [name prefix…] [--size phone,small,tablet,landscape] [--theme light,dark]
 *   [--large-text] [--skip-build]
 */
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import sirv from 'sirv';
import { z } from 'zod';

import { launchChromium } from './launchChromium';
import type { Scene } from './Scene';
import { SCENES } from './scenes';

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
};
const SETTLE_DELAY_MS = 500;
const APP_DIRECTORY = path.join(__dirname, 'app');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

type Variant = {
  readonly size: keyof typeof DEVICES;
  readonly theme: 'light' | 'dark';
  readonly hasLargeText: boolean;
};

/** Runs in the browser, which has no system text size. It ignores each text's own scale limit. */
function enlargeText(): void {
  const TEXT_SCALE = 1.3;
  const sizes = [...document.querySelectorAll<HTMLElement>('[dir=auto]')]
    .map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontFamily, fontSize, lineHeight };
    })
    .filter(({ fontFamily }) => !fontFamily.includes('ionicons'));
  for (const { element, fontSize, lineHeight } of sizes) {
    element.style.fontSize = `${parseFloat(fontSize) * TEXT_SCALE}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * TEXT_SCALE}px`;
  }
}

async function captureScene(
  browser: Browser,
  origin: string,
  scene: Scene,
  { size, theme, hasLargeText }: Variant,
): Promise<void> {
  const { viewport, insets } = DEVICES[size];
  const page = await browser.newPage({ viewport, colorScheme: theme, deviceScaleFactor: 2 });
  const filePath = path.join(
    OUTPUT_DIRECTORY,
    `${size}-${theme}${hasLargeText ? '-large-text' : ''}`,
    `${scene.name}.png`,
  );
  const reportFailure = (error: unknown): void => {
    console.error(`${scene.name}: ${String(error)}`);
    process.exitCode = 1;
  };
  page.on('pageerror', reportFailure);
  page.on(
    'console',
    (message) => message.type() === 'error' && console.error(`${scene.name}: ${message.text()}`),
  );
  try {
    await (
      await page.context().newCDPSession(page)
    ).send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.goto(`${origin}/?scene=${scene.name}`);
    await page.waitForSelector('body[data-scene=ready]');
    // A phone draws no focus ring around an input, and its window does not scroll.
    await page.addStyleTag({ content: '*:focus { outline: none } #root { overflow: clip }' });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await scene.interact?.(page);
    if (hasLargeText) await page.evaluate(enlargeText);
    if (scene.interact || hasLargeText) await page.waitForTimeout(SETTLE_DELAY_MS);
  } catch (error) {
    reportFailure(error);
  }
  await page.screenshot({ path: filePath });
  await page.close();
  console.log(path.relative(process.cwd(), filePath));
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      size: { type: 'string', default: 'phone' },
      theme: { type: 'string', default: 'light' },
      'large-text': { type: 'boolean', default: false },
      'skip-build': { type: 'boolean' },
    },
  });
  const sizes = z
    .array(z.enum(['phone', 'small', 'tablet', 'landscape']))
    .parse(values.size.split(','));
  const themes = z.array(z.enum(['light', 'dark'])).parse(values.theme.split(','));
  const scenes = SCENES.filter(
    ({ name }) => positionals.length === 0 || positionals.some((prefix) => name.startsWith(prefix)),
  );

  if (!values['skip-build']) {
    execFileSync(
      'npx',
      ['expo', 'export', '--platform', 'web', '--no-minify', '--max-workers', '2'],
      {
        cwd: APP_DIRECTORY,
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        stdio: ['ignore', 'ignore', 'inherit'],
      },
    );
  }
  const server = createServer(sirv(path.join(APP_DIRECTORY, 'dist'), { single: true })).listen(
    0,
    '127.0.0.1',
  );
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = await launchChromium();
  for (const variant of sizes.flatMap((size) =>
    themes.map((theme) => ({ size, theme, hasLargeText: values['large-text'] })),
  )) {
    for (const scene of scenes) await captureScene(browser, origin, scene, variant);
  }
  await browser.close();
  server.close();
}

void captureScreenshots();
