import { client } from './client';
import { insertCachedItem, refetchFirstPage } from './pagedCache';
import { createQueryKey } from './queries';
import { queryClient } from './queryClient';

const PATH = '/items';
const queryKey = createQueryKey(PATH);

const buildPage = (ids) => ({ items: ids.map((id) => ({ id })) });

const cachePages = (...idsByPage) =>
  queryClient.setQueryData(queryKey, { pages: idsByPage.map(buildPage) });

const getCachedIds = () =>
  queryClient.getQueryData(queryKey).pages.map((page) => page.items.map(({ id }) => id));

afterEach(() => queryClient.clear());

test('an item that arrives late is inserted by its id', () => {
  cachePages([5, 3], [2, 1]);

  insertCachedItem(queryKey, { id: 4 });

  expect(getCachedIds()).toEqual([
    [5, 4, 3],
    [2, 1],
  ]);
});

test('an item that arrives twice is inserted once', () => {
  cachePages([2, 1]);

  insertCachedItem(queryKey, { id: 2 });

  expect(getCachedIds()).toEqual([[2, 1]]);
});

test('an item that arrives during a request survives its older response', async () => {
  const request = queryClient.fetchInfiniteQuery({
    queryKey,
    queryFn: async () => buildPage([1]),
    initialPageParam: null,
  });

  insertCachedItem(queryKey, { id: 2 });
  await request;

  expect(getCachedIds()).toEqual([[2, 1]]);
});

test('refetching the first page moves an item up from a later page, and loses none', async () => {
  cachePages([4, 3], [2, 1]);
  jest.spyOn(client, 'get').mockResolvedValueOnce(buildPage([1, 4]));

  await refetchFirstPage(PATH);

  expect(getCachedIds()).toEqual([[1, 4, 3], [2]]);
});

test('a first page that is answered after a newer one is ignored', async () => {
  cachePages([2, 1]);
  const lateResponse = new Promise((resolve) => setImmediate(resolve, buildPage([2, 1])));
  jest
    .spyOn(client, 'get')
    .mockReturnValueOnce(lateResponse)
    .mockResolvedValueOnce(buildPage([1, 2]));

  await Promise.all([refetchFirstPage(PATH), refetchFirstPage(PATH)]);

  expect(getCachedIds()).toEqual([[1, 2]]);
});
