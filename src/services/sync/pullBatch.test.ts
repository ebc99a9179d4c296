import { range } from 'es-toolkit/math/range';

import { pullBatch } from './pullBatch';

const PAGE_SIZE = 200;

/** The token of a page is the index of the next one. */
function createCloudStore({ pageCount = 100, deletionPageIndex = -1 } = {}) {
  return {
    async pull(since) {
      const pageIndex = Number(since);
      return {
        records: range(PAGE_SIZE).map((index) => ({ name: `${pageIndex}.${index}` })),
        deletedNames: pageIndex === deletionPageIndex ? ['deleted'] : [],
        changeToken: String(pageIndex + 1),
        hasMore: pageIndex + 1 < pageCount,
      };
    },
  };
}

test.each([
  [0, 200],
  [2000, 200],
  [6000, 600],
  [1_000_000, 3000],
])('after %i records, a batch holds %i', async (pulledCount, expectedCount) => {
  const batch = await pullBatch(createCloudStore(), null, pulledCount);

  expect(batch.records).toHaveLength(expectedCount);
});

test('a batch keeps the order of its pages', async () => {
  const batch = await pullBatch(createCloudStore(), '5', 4000);

  expect([batch.records.at(0).name, batch.records.at(-1).name]).toEqual(['5.0', '6.199']);
});

test('a batch ends with the last page', async () => {
  const batch = await pullBatch(createCloudStore({ pageCount: 3 }), null, 1_000_000);

  expect(batch).toMatchObject({ changeToken: '3', hasMore: false });
});

test('a page with deletions ends the batch', async () => {
  const batch = await pullBatch(createCloudStore({ deletionPageIndex: 1 }), null, 1_000_000);

  expect(batch).toMatchObject({ changeToken: '2', deletedNames: ['deleted'] });
});
