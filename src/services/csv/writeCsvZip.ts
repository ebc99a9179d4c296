/** Writes tables as RFC 4180 files, in UTF-8 with a byte order mark, inside one ZIP. */
import { TextEncoder } from '@exodus/bytes/encoding.js';
import { Zip, ZipDeflate } from 'fflate';
import Papa from 'papaparse';

import type { Timestamp } from '../../domain/entities';
import { FORMULA_PATTERN } from './formulas';
import type { Progress } from './progress';

export type CsvValue = string | number | boolean | null;

/** The columns of a file by their headers, in the file's order. */
export type ColumnFormatters<Row> = Record<string, (row: Row) => CsvValue>;

export class CsvZipWriter {
  private readonly chunks: Uint8Array[] = [];
  private readonly encoder = new TextEncoder();
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.chunks.push(chunk);
  });

  constructor(private readonly modifiedAt: Timestamp) {}

  async addFile<Row>(
    file: { fileName: string; formatters: ColumnFormatters<Row> },
    rows: readonly Row[],
    progress: Progress,
  ): Promise<void> {
    // Level 0 does not compress, which would take over a second per megabyte without a JIT. The
    // stream is still Deflate, because some readers refuse a streamed entry of the Stored method.
    const entry = new ZipDeflate(file.fileName, { level: 0 });
    entry.mtime = this.modifiedAt;
    this.zip.add(entry);
    const headerLine = formatLines([Object.keys(file.formatters)]);
    entry.push(this.encoder.encode(Papa.BYTE_ORDER_MARK + headerLine));

    const formatters = Object.values(file.formatters);
    await progress.forEachBatch(rows, (batch) => {
      const lines = formatLines(batch.map((row) => formatters.map((format) => format(row))));
      entry.push(this.encoder.encode(lines));
    });
    entry.push(new Uint8Array(), true);
  }

  finish(): Uint8Array {
    this.zip.end();
    const bytes = new Uint8Array(this.chunks.reduce((sum, chunk) => sum + chunk.length, 0));
    let offset = 0;
    for (const chunk of this.chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }
}

function formatLines(rows: CsvValue[][]): string {
  const text = Papa.unparse(rows, {
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet that splits on these would otherwise start a new, unescaped cell there.
    quotes: (value: CsvValue) => typeof value === 'string' && /[;\t]/.test(value),
  });
  return `${text}\r\n`;
}
