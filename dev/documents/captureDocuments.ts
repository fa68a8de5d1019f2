/**
 * Usage: npm run documents -- [kind…]
 * Prints each kind of document with Chromium on A4 and Letter, and captures its share page at
 * 390×844 in both themes, for the sample club and for an enlarged one. Fails when a page scrolls
 * sideways or violates its Content-Security-Policy. The files go to screenshots/documents/.
 */
import { kebabCase } from 'es-toolkit/string';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from 'playwright-core';

import { embedFonts, type DocumentFontName } from '../../exports/html/fonts';
import { renderMessagePage, renderSharePage } from '../../exports/html/renderDocument';
import { SHARE_PAGE_HEADERS } from '../../functions/src/sharing/sharePageHeaders';
import { findWebFontFile } from '../../functions/src/sharing/webFonts';
import { createI18n } from '../../locales/createI18n';
import { SHARE_KINDS } from '../../schemas/shareSubject';
import type { PrintJob } from '../../services/pdfPrinter';
import { getTextContext, loadDocument } from '../../state/sharing/loadDocument';
import { sharePdf } from '../../state/sharing/shareFiles';
import { launchChromium } from '../screenshots/launchChromium';
import { seedClub } from '../seed/seedClub';
import { createTestStore } from '../testing/createTestStore';
import { getSampleSubjects } from './sampleSubjects';
import { seedLargeSubjects } from './seedLargeSubjects';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots/documents');
const POINTS_PER_INCH = 72;
const VIEWPORT = { width: 390, height: 844 };
const SEEDS = { sample: seedClub, large: seedLargeSubjects };
const REGIONS = {
  a4: { paperSize: 'a4' },
  letter: { paperSize: 'letter', locale: 'en-US', uses24HourClock: false },
} as const;

function readFontBase64(name: DocumentFontName): Promise<string> {
  const [family = '', weight] = name.split('_');
  return readFile(
    require.resolve(`@expo-google-fonts/${kebabCase(family)}/${weight}/${name}.ttf`),
    'base64',
  );
}

async function printJob(
  browser: Browser,
  { html, width, height }: PrintJob,
  name: string,
): Promise<void> {
  const page = await browser.newPage();
  await page.setContent(await embedFonts(html, readFontBase64));
  const bytes = await page.pdf({
    width: `${width / POINTS_PER_INCH}in`,
    height: `${height / POINTS_PER_INCH}in`,
  });
  await writeFile(path.join(OUTPUT_DIRECTORY, `${name}.pdf`), bytes);
  await page.close();
  console.log(`${name}.pdf, ${Math.round(bytes.length / 1000)} kB`);
}

async function capturePage(browser: Browser, html: string, name: string): Promise<void> {
  const reportFailure = (message: string): void => {
    console.error(`${name}: ${message}`);
    process.exitCode = 1;
  };
  const page = await browser.newPage({ viewport: VIEWPORT, deviceScaleFactor: 2 });
  page.on('console', (message) => message.type() === 'error' && reportFailure(message.text()));
  // Every request is answered here, so none reaches a socket.
  await page.route('**', (route) => {
    const fontFile = findWebFontFile(new URL(route.request().url()).pathname);
    return route.fulfill(
      fontFile
        ? { path: fontFile }
        : { body: html, contentType: 'text/html', headers: SHARE_PAGE_HEADERS },
    );
  });
  await page.goto('http://localhost/token');
  if (await page.evaluate(() => document.documentElement.scrollWidth > innerWidth)) {
    reportFailure(`The page is wider than ${VIEWPORT.width} px`);
  }
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`),
      fullPage: true,
    });
  }
  await page.close();
}

async function captureDocuments(): Promise<void> {
  const requestedKinds = process.argv.slice(2);
  const kinds = SHARE_KINDS.filter(
    (kind) => requestedKinds.length === 0 || requestedKinds.includes(kind),
  );
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await launchChromium();
  try {
    for (const [seedName, seed] of Object.entries(SEEDS)) {
      for (const [paperSize, region] of Object.entries(REGIONS)) {
        const store = await createTestStore({ seed, region });
        for (const kind of kinds) {
          const name = `${seedName}-${kind}-${paperSize}`;
          const subject = getSampleSubjects(store)[kind];
          await sharePdf(store, subject);
          for (const job of store.services.printJobs.splice(0)) await printJob(browser, job, name);
          const options = { pdfUrl: 'token.pdf', isLive: kind === 'schedule' };
          await capturePage(
            browser,
            renderSharePage(await loadDocument(store, subject), options, getTextContext(store)),
            name,
          );
        }
      }
    }
    await capturePage(browser, renderMessagePage('deadLink', createI18n('en').t), 'dead-link');
  } finally {
    await browser.close();
  }
}

void captureDocuments();
