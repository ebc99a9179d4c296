import type { Printer } from '../../../src/platform/printer';
import { createFileUrl } from './fileUrls';

export const browserPrinter: Printer = {
  async printJob({ html }) {
    const frame = document.createElement('iframe');
    frame.title = 'Print job';
    frame.hidden = true;
    frame.srcdoc = html;
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow?.print();
    };
    document.body.append(frame);
  },

  /** A page cannot write a PDF, so the file holds the HTML that a phone would render. */
  async createPdf({ html, fileName }) {
    const blob = new Blob([html], { type: 'text/html' });
    return createFileUrl(blob, fileName.replace(/\.pdf$/, '.html'));
  },
};
