import * as fc from 'fast-check';

import { parseRecords } from './parseRecords';

function parseNonEmptyRecords(text: string) {
  return [...parseRecords(text, ',')].filter((record) => record.cells.some(Boolean));
}

test('mixed line endings each end a record', () => {
  const records = parseNonEmptyRecords('a,b\r\nc,d\ne,"f"\r"g",h');

  expect(records.map((record) => record.cells.join(''))).toEqual(['ab', 'cd', 'ef', 'gh']);
});

test('line numbers count the lines inside cells and blank lines', () => {
  const records = parseNonEmptyRecords('a\r\n"b\r\nc"\r\n\r\nd\r\n');

  expect(records.map((record) => record.lineNumber)).toEqual([1, 2, 5]);
});

test('a quoted cell may follow a space', () => {
  expect(parseNonEmptyRecords('a, "b, c", 5" pot')[0].cells).toEqual(['a', 'b, c', '5" pot']);
});

test('a cell longer than a slice is read whole', () => {
  const cell = 'line\r\n'.repeat(20_000) + 'end';

  expect(parseNonEmptyRecords(`"${cell}",b\r\nc,d`)).toMatchObject([
    { cells: [cell, 'b'] },
    { cells: ['c', 'd'], lineNumber: 20_002 },
  ]);
});

describe('wherever a slice ends', () => {
  const PROPERTY_OPTIONS = { seed: 6, numRuns: 300 };

  const cellArbitrary = fc
    .string({ unit: fc.constantFrom('a', '"', ',', ' ', '\r', '\n'), maxLength: 8 })
    .map((text) => `<${text}>`);

  /** The first line ends just before the first slice does, so that the slice ends among `rows`. */
  const fileArbitrary = fc.record({
    rows: fc.array(fc.tuple(cellArbitrary, cellArbitrary), { minLength: 5, maxLength: 5 }),
    lineEnding: fc.constantFrom('\n', '\r\n', '\r'),
    firstLineLength: fc.integer({ min: 16_280, max: 16_384 }),
  });

  function formatFile({ rows, lineEnding, firstLineLength }) {
    const lines = rows.map((row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`).join());
    return ['x'.repeat(firstLineLength), ...lines, 'end'].join(lineEnding);
  }

  test('the cells are read unchanged', () => {
    const property = fc.property(fileArbitrary, (file) => {
      const records = parseNonEmptyRecords(formatFile(file));

      expect(records.slice(1, -1).map((record) => record.cells)).toEqual(file.rows);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the last record has the number of the last line', () => {
    const property = fc.property(fileArbitrary.map(formatFile), (text) => {
      expect(parseNonEmptyRecords(text).at(-1).lineNumber).toBe(text.split(/\r\n?|\n/).length);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
