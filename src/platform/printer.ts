export interface PrintJob {
  /** A complete document that references no external resource and has its own page margins. */
  html: string;
  /** In whole points (1/72 inch). */
  pageSize: { width: number; height: number };
  /** The name of the PDF file, with its extension. */
  fileName: string;
}

export interface Printer {
  /** Opens the system print dialog. Resolves also when the dialog is closed without printing. */
  printJob(job: PrintJob): Promise<void>;
  /** Renders `job` into the cache directory, and returns the file's URI. */
  createPdf(job: PrintJob): Promise<string>;
}
