import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { embedFonts, type DocumentFontName } from '../exports/html/fonts';

/** Dimensions are in points. */
export type PrintJob = {
  readonly html: string;
  readonly width: number;
  readonly height: number;
  readonly margin: number;
};

export type PdfPrinter = {
  printPdf(job: PrintJob): Promise<Uint8Array>;
};

/** The app's own font assets, so printing adds no font to the bundle. */
const FONT_MODULES: Readonly<Record<DocumentFontName, number>> = {
  BarlowCondensed_700Bold,
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_800ExtraBold,
};

async function readFontBase64(name: DocumentFontName): Promise<string> {
  // For a bundled asset, downloadAsync only resolves a local file and needs no connection.
  const asset = await Asset.fromModule(FONT_MODULES[name]).downloadAsync();
  return new File(asset.localUri ?? asset.uri).base64();
}

export const pdfPrinter: PdfPrinter = {
  async printPdf({ html, width, height, margin }) {
    const { uri } = await printToFileAsync({
      html: await embedFonts(html, readFontBase64),
      width,
      height,
      // iOS only. Android takes the margins from the @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's WebView otherwise scales text by the system font size.
      textZoom: 100,
    });
    const file = new File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};
