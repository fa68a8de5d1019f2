import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Asset } from 'expo-asset';

import { DOCUMENT_FONTS } from '../../exports/html/fonts';
import type { DeviceServices } from '../../services/AppServices';
import type { PrintJob } from '../../services/pdfPrinter';
import type { SharedFile } from '../../services/shareSheet';
import { NOTICE_PDF } from './noticePdf';

const FONT_MODULES = {
  BarlowCondensed_700Bold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_800ExtraBold,
};

function createObjectUrl(content: SharedFile['content'], type: string): string {
  return URL.createObjectURL(new Blob([content as BlobPart], { type }));
}

function getAssetUrl(assetModule: number): string {
  return new URL(Asset.fromModule(assetModule).uri, location.href).href;
}

function downloadFile({ name, mimeType, content }: SharedFile): void {
  Object.assign(document.createElement('a'), {
    download: name,
    href: createObjectUrl(content, mimeType),
  }).click();
}

/** Opens the document in a tab with the print dialog, which can save it as a PDF. */
function openPrintDialog({ html }: PrintJob): void {
  const fontRules = DOCUMENT_FONTS.map(
    ({ name, family, weight }) =>
      `@font-face{font-family:'${family}';font-weight:${weight};src:url("${getAssetUrl(FONT_MODULES[name])}")}`,
  );
  const page = `${html}<style>${fontRules.join('')}</style>
<script>onload = () => document.fonts.ready.then(() => print())</script>`;
  if (!open(createObjectUrl(page, 'text/html;charset=utf-8')))
    alert('Allow pop-ups for this page to see the document.');
}

/**
 * A page cannot produce PDF bytes. printPdf returns a one-page notice, which is what a share link
 * stores, and shareFile opens the print dialog for the real document instead of downloading that.
 */
export function createBrowserFileServices(): Pick<DeviceServices, 'pdfPrinter' | 'shareSheet'> {
  const printJobs = new WeakMap<Uint8Array, PrintJob>();
  return {
    pdfPrinter: {
      async printPdf(job) {
        const bytes = new TextEncoder().encode(NOTICE_PDF);
        printJobs.set(bytes, job);
        return bytes;
      },
    },
    shareSheet: {
      async shareFile(file) {
        const job = typeof file.content === 'string' ? undefined : printJobs.get(file.content);
        if (job) openPrintDialog(job);
        else downloadFile(file);
      },
      shareText: async (message) => void prompt('Share', message),
    },
  };
}
