import { paper as en } from '../../i18n/en/paper';
import { paper as ja } from '../../i18n/ja/paper';
import type { Language } from '../../platform/deviceLocale';

export type PaperWording = typeof en;

/** Paper does not go through i18next, because its language can differ from the app's. */
export const PAPER_WORDING: Record<Language, PaperWording> = { en, ja };
