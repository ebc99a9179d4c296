/** Text cells without the artefacts of the program that exported them. */
import type { ImportField, ImportRow } from './importFields';
import type { ImportFile } from './readImportFile';

// Control characters other than tab and line breaks, as fixed-width exports leave them.
const CONTROL_CHARACTERS = /[\0-\x08\v\f\x0e-\x1f\x7f]/g;

// Only these are composed: normalising all text would replace the variant kanji in people's names.
const DECOMPOSED_CHARACTER = /.[\u0300-\u036f\u3099\u309a]+/g;

const OPTION_FIELDS = ['variation', 'option1', 'option2', 'option3', 'option4', 'option5'] as const;

export function getCleanText({ preset }: ImportFile, row: ImportRow, field: ImportField): string {
  const text = row.getText(field);
  if (text === '') return text;
  return (preset?.decodeText?.(text) ?? text)
    .replace(CONTROL_CHARACTERS, '')
    .replace(/\r\n?/g, '\n')
    .replace(DECOMPOSED_CHARACTER, (character) => character.normalize('NFC'))
    .trim();
}

/** `getCleanText` for a field that is displayed on one line. */
export function getCleanLine(file: ImportFile, row: ImportRow, field: ImportField): string {
  const text = getCleanText(file, row, field);
  return text && text.replace(/[ \t\n\u00a0]+/g, ' ');
}

/** Returns the options of a line or a product variant. Shopify calls no option "Default Title". */
export function listOptions(file: ImportFile, row: ImportRow): string[] {
  return OPTION_FIELDS.map((field) => getCleanLine(file, row, field)).filter(
    (option) => option !== '' && option !== 'Default Title',
  );
}

/** Removes `'0123` and `="0123"`, with which exports protect leading zeros from spreadsheets. */
export function removeTextPrefix(text: string): string {
  return text.replace(/^'|^="(.*)"$/, '$1');
}

/** Undoes a spreadsheet's number format on a code made of digits: `1,000,001` or `1000001.0`. */
export function removeNumberFormat(text: string): string {
  if (/^\d{1,3}([.,\s]\d{3})+$/.test(text)) return text.replace(/\D/g, '');
  return text.replace(/^(\d+)[.,]00?$/, '$1');
}

/** Returns whether `text` is the label of the row of sums that people add below a table. */
export function isTotalsLabel(text: string): boolean {
  return /^((sub|grand )?totals?|合計|小計|総計):?$/i.test(text);
}
