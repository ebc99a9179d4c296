/** Turns picked files into text: size limit, ZIP extraction and decoding. */
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { unzipSync } from 'fflate';

import type { PickedFile } from '../../platform/filePicker';
import { createProblem, CsvError } from './csvProblem';
import { UnansweredQuestionError, type CsvAnswers } from './preparation';

const MAX_MEGABYTE_COUNT = 100;
const MAX_BYTE_COUNT = MAX_MEGABYTE_COUNT * 1_000_000;

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Names that start with a dot are the metadata files that macOS adds to an archive. */
const CSV_ENTRY_PATH = /(^|[/\\])[^./\\][^/\\]*\.[ct]sv$/i;

export interface BinaryFile {
  fileName: string;
  bytes: Uint8Array;
}

export interface TextFile {
  fileName: string;
  text: string;
}

/** Returns `pickedFiles` with each ZIP replaced by its CSV entries. The limit applies to the sum. */
export async function openFiles(pickedFiles: readonly PickedFile[]): Promise<BinaryFile[]> {
  const files: BinaryFile[] = [];
  for (const pickedFile of pickedFiles) {
    const fileName = pickedFile.name;
    const usedByteCount = files.reduce((sum, file) => sum + file.bytes.length, 0);
    assertWithinSizeLimit(fileName, usedByteCount + pickedFile.byteCount);
    const bytes = await pickedFile.readBytes().catch((error: unknown) => {
      throw new CsvError('unreadableFile', { fileName, value: String(error) });
    });
    const isZip = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
    const file = { fileName, bytes };
    files.push(...(isZip ? extractCsvEntries(file, usedByteCount) : [file]));
  }
  return files;
}

export function decodeFile({ fileName, bytes }: BinaryFile, answers: CsvAnswers): TextFile {
  const decoder = new TextDecoder(answers.encodings?.[fileName] ?? 'utf-8', { fatal: true });
  try {
    return { fileName, text: decoder.decode(bytes) };
  } catch {
    const problem = createProblem('wrongEncoding', { fileName });
    throw new UnansweredQuestionError({ kind: 'encoding', problem });
  }
}

function assertWithinSizeLimit(fileName: string, byteCount: number): void {
  if (byteCount > MAX_BYTE_COUNT) {
    throw new CsvError('fileTooLarge', { fileName, expected: String(MAX_MEGABYTE_COUNT) });
  }
}

function extractCsvEntries({ fileName, bytes }: BinaryFile, usedByteCount: number): BinaryFile[] {
  let byteCount = usedByteCount;
  let entries: Record<string, Uint8Array>;
  try {
    entries = unzipSync(bytes, {
      // The filter runs before an entry is inflated, and the output never exceeds `originalSize`.
      filter({ name, size, originalSize }) {
        if (!CSV_ENTRY_PATH.test(name)) return false;
        byteCount += Math.max(size, originalSize);
        assertWithinSizeLimit(fileName, byteCount);
        return true;
      },
    });
  } catch (error) {
    throw error instanceof CsvError ? error : new CsvError('damagedZip', { fileName });
  }

  // Excel and Numbers documents are ZIP archives without a CSV entry.
  if (Object.keys(entries).length === 0) throw new CsvError('notCsv', { fileName });
  return Object.entries(entries).map(([path, entryBytes]) => ({
    fileName: path.replace(/^.*[/\\]/, ''),
    bytes: entryBytes,
  }));
}
