import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { printDialogModule } from '../../../modules/uikit-services';
import type { Printer, PrintJob } from '../printer';

async function createPdf({ html, pageSize, fileName }: PrintJob): Promise<string> {
  const { uri } = await printToFileAsync({
    html,
    ...pageSize,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    // Android's web view otherwise applies the system font scale.
    textZoom: 100,
  });
  const namedFile = new File(Paths.cache, fileName);
  await new File(uri).move(namedFile, { overwrite: true });
  return namedFile.uri;
}

/** Prints the PDF, because Android lays HTML out again for the dialog's default paper. */
async function printJob(job: PrintJob): Promise<void> {
  const uri = await createPdf(job);
  await (printDialogModule ? printDialogModule.printPdf(uri) : printAsync({ uri }));
}

export const expoPrinter: Printer = { printJob, createPdf };
