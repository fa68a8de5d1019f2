import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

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

export const pdfPrinter: PdfPrinter = {
  async printPdf({ html, width, height, margin }) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const file = new File((await printToFileAsync({ html, width, height, margins })).uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  },
};
