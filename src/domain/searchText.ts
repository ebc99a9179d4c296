/** The kana voicing marks are outside this range. */
const ACCENTS = /[\u0300-\u036f]/g;
/** SQLite's full-text functions take a null character for the end of the text. */
const IGNORED_CHARACTERS = /[\s\0]+/g;
const KATAKANA = /[ァ-ヶヽヾ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/**
 * Case differences that `toLowerCase` leaves, and the
 * curly quotation marks that the iOS keyboard types in place of straight ones.
 */
const VARIANT_REPLACEMENTS: Record<string, string> = {
  ς: 'σ',
  ß: 'ss',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const VARIANT_CHARACTERS = new RegExp(Object.keys(VARIANT_REPLACEMENTS).join('|'), 'g');

/** Normalisation removes all whitespace from a query, so no query matches across two fields. */
const FIELD_SEPARATOR = '\n';

/**
 * Removes the differences that search ignores: case, width, accents, whitespace, and katakana
 * against hiragana. Voicing marks and the long vowel mark stay significant.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .replace(VARIANT_CHARACTERS, (character) => VARIANT_REPLACEMENTS[character] ?? character)
    .replace(IGNORED_CHARACTERS, '')
    .replace(KATAKANA, (character) =>
      String.fromCharCode(character.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    );
}

/**
 * Returns the text in which a normalised query is looked up as a substring. Listings store it and
 * imported records derive their ids from it, so changing it needs a migration.
 */
export function buildSearchKey(fields: readonly string[]): string {
  return fields.filter(Boolean).map(normalizeSearchText).join(FIELD_SEPARATOR);
}

/** Returns a key whose binary order is alphabetical: `Émile` sorts under E, `ハナ` with `はな`. */
export function buildSortKey(text: string): string {
  return normalizeSearchText(text).normalize('NFD');
}

export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}
