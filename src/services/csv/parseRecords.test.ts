import * as fc from 'fast-check';

import { parseRecords } from './parseRecords';

function parseFilledRecords(text: string) {
  return [...parseRecords(text, ',')].filter((record) => record.cells.some(Boolean));
}

test('mixed line endings each end a record', () => {
  const records = parseFilledRecords('a,b\r\nc,d\ne,"f"\r"g",h');

  expect(records.map((record) => record.cells.join(''))).toEqual(['ab', 'cd', 'ef', 'gh']);
});

test('line numbers count the lines inside cells and blank lines', () => {
  const records = parseFilledRecords('a\r\n"b\r\nc"\r\n\r\nd\r\n');

  expect(records.map((record) => record.lineNumber)).toEqual([1, 2, 5]);
});

test('a quoted cell may follow a space', () => {
  expect(parseFilledRecords('a, "b, c", 5" pot')[0].cells).toEqual(['a', 'b, c', '5" pot']);
});

test('a cell longer than a slice is read whole', () => {
  const cell = 'line\r\n'.repeat(20_000) + 'end';

  expect(parseFilledRecords(`"${cell}",b\r\nc,d`)).toMatchObject([
    { cells: [cell, 'b'] },
    { cells: ['c', 'd'], lineNumber: 20_002 },
  ]);
});

test('cells and line numbers do not depend on where a slice ends', () => {
  const cell = fc
    .string({ unit: fc.constantFrom('a', '"', ',', ' ', '\r', '\n'), maxLength: 8 })
    .map((text) => `<${text}>`);
  const rows = fc.array(fc.tuple(cell, cell), { minLength: 5, maxLength: 5 });
  const lineEnding = fc.constantFrom('\n', '\r\n', '\r');

  fc.assert(
    fc.property(
      rows,
      lineEnding,
      fc.integer({ min: 16_280, max: 16_384 }),
      (cells, ending, length) => {
        const lines = cells.map((row) =>
          row.map((text) => `"${text.replaceAll('"', '""')}"`).join(),
        );
        const text = ['x'.repeat(length), ...lines, 'end'].join(ending);

        const records = parseFilledRecords(text);

        expect(records.slice(1, -1).map((record) => record.cells)).toEqual(cells);
        expect(records.at(-1).lineNumber).toBe(text.split(/\r\n?|\n/).length);
      },
    ),
    { seed: 6, numRuns: 300 },
  );
});
