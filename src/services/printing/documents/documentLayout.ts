import type { Size } from '../paperSizes';
import { PAPER_WORDING } from '../paperWording';
import type { Shape } from '../printJob';
import {
  alignBlocks,
  createCaption,
  createGap,
  createTextBlock,
  frameBlock,
  getLeftColumn,
  getRightColumn,
  insetColumn,
  padBlock,
  RULE_COLOR,
  stackBlocks,
  type Block,
  type Column,
} from './blocks';
import type { DocumentContent } from './documentContent';
import { layOutEnglishHeader } from './englishHeader';
import { layOutItemTable } from './itemTable';
import { layOutJapaneseHeader } from './japaneseHeader';
import { paginate, type FlowBlock } from './pagination';

const MARGIN = 18;
/** The bottom margin, which holds the page footer. */
const BOTTOM_MARGIN = 24;
const PAGE_FOOTER_INSET = 17;
const PAGE_NUMBER_WIDTH = 35;
const MAX_NOTES_HEIGHT = 120;

/** Returns the shapes of each page. */
export function layOutDocument(content: DocumentContent, paperSize: Size): Shape[][] {
  const body = insetColumn({ x: 0, width: paperSize.width }, MARGIN);
  const layOutHeader = content.language === 'ja' ? layOutJapaneseHeader : layOutEnglishHeader;
  const pages = paginate(
    [[layOutHeader(content, body)], ...groupTable(content, body), layOutNotes(content, body)],
    paperSize.height - MARGIN - BOTTOM_MARGIN,
  );

  return pages.map((page, pageIndex) => {
    const pageFooter = layOutPageFooter(content, body, pageIndex + 1, pages.length);
    return alignBlocks([
      stackBlocks([createGap(MARGIN), page]),
      stackBlocks([createGap(paperSize.height - PAGE_FOOTER_INSET), pageFooter]),
    ]).shapes;
  });
}

/** The table's header stays with the first row, and the totals stay with the last. */
function groupTable(content: DocumentContent, body: Column): FlowBlock[][] {
  const { header, rows, totals } = layOutItemTable(content, body);
  const rowGroups = rows.map((row, index): FlowBlock[] =>
    index === 0 ? [stackBlocks([header, row])] : [{ ...row, continuationHeader: header }],
  );
  return [...rowGroups.slice(0, -1), [...(rowGroups.at(-1) ?? []), ...totals]];
}

function layOutNotes({ language, footer }: DocumentContent, body: Column): Block[] {
  if (footer === '') return [];
  const isFramed = language === 'ja';
  const column = insetColumn(body, isFramed ? 3 : 0);
  const paragraphs = footer.split('\n').map((text) => ({ text }));
  const notes = stackBlocks([
    createCaption(PAPER_WORDING[language].footer, column),
    createGap(0.5),
    createTextBlock(paragraphs, column, { maxHeight: MAX_NOTES_HEIGHT }),
  ]);
  return [
    createGap(9),
    isFramed ? frameBlock(padBlock(notes, 2.5), { ...body, stroke: RULE_COLOR }) : notes,
  ];
}

/** Pages of a longer document name it and their position, in case they get separated. */
function layOutPageFooter(
  { kind, language, documentNumber }: DocumentContent,
  body: Column,
  pageNumber: number,
  pageCount: number,
): Block {
  const { documents, formatPageNumber } = PAPER_WORDING[language];
  if (pageCount === 1) {
    // The Japanese form has its message in the header.
    return language === 'en' ? createCaption(documents[kind].message, body) : createGap(0);
  }
  const nameColumn = getLeftColumn(body, body.width - PAGE_NUMBER_WIDTH);
  const numberColumn = getRightColumn(body, PAGE_NUMBER_WIDTH);
  return alignBlocks([
    createCaption(`${documents[kind].title} ${documentNumber}`, nameColumn, { maxHeight: 8 }),
    createCaption(formatPageNumber(pageNumber, pageCount), numberColumn, { anchor: 'end' }),
  ]);
}
