import { buildEntry } from '@test/builders';
import { prepareSearchDocuments } from './search-documents';

const LONG_DIARY = Array.from({ length: 100 }, () =>
  buildEntry('2027-01-08', 'word '.repeat(1000)),
);

test('lets another task run while a long diary is prepared', async () => {
  const task = jest.fn();
  setTimeout(task, 0);

  await prepareSearchDocuments(LONG_DIARY);

  expect(task).toHaveBeenCalled();
});

test('returns the entries of every slice, newest first', async () => {
  const documents = await prepareSearchDocuments(LONG_DIARY);

  expect(documents.map(({ entry }) => entry.id)).toEqual(LONG_DIARY.map(({ id }) => id).reverse());
});

test('reuses the document of an entry that has not changed', async () => {
  const entry = buildEntry('2027-01-08', 'By the river.');
  const [firstDocument] = await prepareSearchDocuments([entry]);

  const [, secondDocument] = await prepareSearchDocuments([
    entry,
    buildEntry('2027-01-09', 'Rain.'),
  ]);

  expect(secondDocument).toBe(firstDocument);
});
