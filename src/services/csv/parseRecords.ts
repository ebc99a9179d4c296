/** Splits text into records, in linear time and with their line numbers. */
import Papa from 'papaparse';

export const DELIMITERS = [',', ';', '\t'] as const;

export type Delimiter = (typeof DELIMITERS)[number];

export interface CsvRecord {
  /** The line on which the record starts. */
  lineNumber: number;
  /** Trimmed. */
  cells: string[];
  /** The offset in the text at which the next record starts. */
  endOffset: number;
  quoteError: 'unclosed' | 'misplaced' | null;
}

const SLICE_LENGTH = 16_384;

/**
 * papaparse is given one slice at a time. Its own `chunkSize` mode copies the remaining text for
 * every chunk on Hermes, which is quadratic, and it cannot be driven as an iterator.
 */
export function* parseRecords(text: string, delimiter: Delimiter): Generator<CsvRecord> {
  let offset = 0;
  let lineNumber = 1;
  let sliceLength = SLICE_LENGTH;

  while (offset < text.length) {
    const sliceStart = offset;
    let sliceEnd = sliceStart + sliceLength;
    // Keeps the two characters of a CRLF in one slice.
    if (text[sliceEnd] === '\n') sliceEnd += 1;
    const isLastSlice = sliceEnd >= text.length;

    const slice = text.slice(sliceStart, sliceEnd);
    const results = parseSlice(isLastSlice ? `${slice}\n` : slice, delimiter);
    // The last record may continue in the next slice, which therefore starts with it.
    if (!isLastSlice) results.pop();
    sliceLength = results.length === 0 ? sliceLength * 2 : SLICE_LENGTH;

    for (const { data, errors, meta } of results) {
      const endOffset = sliceStart + meta.cursor;
      const cells = data.map((cell) => cell.trim());
      yield { lineNumber, cells, endOffset, quoteError: findQuoteError(errors) };
      lineNumber += text.slice(offset, endOffset).match(/\r\n?|\n/g)?.length ?? 0;
      offset = endOffset;
    }
  }
}

function parseSlice(slice: string, delimiter: Delimiter): Papa.ParseStepResult<string[]>[] {
  const results: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(normalizeSlice(slice, delimiter), {
    delimiter,
    newline: '\n',
    step: (result) => results.push(result),
  });
  // papaparse keeps `step` reachable for a while, and with it whatever remains in `results`.
  return results.splice(0);
}

/**
 * papaparse accepts one line ending, and whitespace after a quoted cell but not before it. This
 * turns a lone CR into LF and moves such spaces, without changing the text inside quotes or the
 * length, so offsets stay valid. The CR of a CRLF is trailing whitespace of the record's last cell.
 */
function normalizeSlice(slice: string, delimiter: Delimiter): string {
  const quotedCellOrLoneCr = `(?<=^|[${delimiter}\\r\\n])( *)((?:"[^"]*")+)|\\r(?!\\n)`;
  const normalizedSlice = slice.replace(
    new RegExp(quotedCellOrLoneCr, 'g'),
    (_match, spaces?: string, quotedCell?: string) => (quotedCell ? quotedCell + spaces : '\n'),
  );
  // Cells can keep the string they were cut from alive, so an identical copy would double memory.
  return normalizedSlice === slice ? slice : normalizedSlice;
}

function findQuoteError([error]: Papa.ParseError[]): CsvRecord['quoteError'] {
  if (!error) return null;
  return error.code === 'MissingQuotes' ? 'unclosed' : 'misplaced';
}
