import { sumBy } from 'es-toolkit/math/sumBy';

import { stackBlocks, type Block } from './blocks';

export interface FlowBlock extends Block {
  /** Drawn above this block when it is the first on a page. */
  continuationHeader?: Block;
}

/**
 * Distributes blocks over pages of `pageHeight`. Each group stays on one page, unless it is taller
 * than a page: then it breaks between its blocks.
 */
export function paginate(groups: readonly (readonly FlowBlock[])[], pageHeight: number): Block[] {
  const unbrokenGroups = groups.flatMap((group) =>
    sumHeights(startPage(group)) > pageHeight ? group.map((block) => [block]) : [group],
  );

  let page: Block[] = [];
  const pages = [page];
  for (const group of unbrokenGroups) {
    if (sumHeights(page) + sumHeights(group) <= pageHeight) {
      page.push(...group);
    } else {
      page = startPage(group);
      pages.push(page);
    }
  }
  return pages.map(stackBlocks);
}

function startPage(group: readonly FlowBlock[]): Block[] {
  const header = group[0]?.continuationHeader;
  return header ? [header, ...group] : [...group];
}

function sumHeights(blocks: readonly Block[]): number {
  return sumBy(blocks, (block) => block.height);
}
