import type { Printer, PrintJob } from '../../src/platform/printer';

export class FakePrinter implements Printer {
  /** The jobs for which the print dialog opened. */
  readonly printedJobs: PrintJob[] = [];
  /** The jobs that were rendered to a file. */
  readonly pdfJobs: PrintJob[] = [];
  canRender = true;

  async printJob(job: PrintJob): Promise<void> {
    this.assertCanRender(job);
    this.printedJobs.push(job);
  }

  async createPdf(job: PrintJob): Promise<string> {
    this.assertCanRender(job);
    this.pdfJobs.push(job);
    return `file:///cache/${encodeURIComponent(job.fileName)}`;
  }

  private assertCanRender(job: PrintJob): void {
    if (!this.canRender) throw new Error(`cannot render ${job.fileName}: canRender is false`);
  }
}
