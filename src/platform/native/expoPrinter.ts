import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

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
  try {
    await printAsync({ uri });
  } catch (error) {
    if (!isDialogDismissal(error)) throw error;
  }
}

/** iOS rejects with this code when the dialog closes without printing. */
function isDialogDismissal(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const expoPrinter: Printer = { printJob, createPdf };
