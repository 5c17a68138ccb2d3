import { getItems, prependPagedItem, removePagedItems } from '../../src/api/paging';
import { queryClient } from '../../src/api/queryClient';

const LIST_KEY = ['posts', 'list'];
const listIds = () => getItems(queryClient.getQueryData(LIST_KEY)).map(({ id }) => id);

beforeEach(() => {
  const pages = [{ results: [{ id: 1 }, { id: 2 }] }, { results: [{ id: 3 }] }];
  queryClient.setQueryData(LIST_KEY, { pages, pageParams: [null, 'next'] });
});

test('prepending a listed item moves it to the front', () => {
  prependPagedItem(queryClient, ['posts'], { id: 3 });
  expect(listIds()).toEqual([3, 1, 2]);
});

test('removal reaches every page', () => {
  removePagedItems(queryClient, ['posts'], ({ id }) => id !== 2);
  expect(listIds()).toEqual([2]);
});

test('a query without pages under the same key prefix is untouched', () => {
  queryClient.setQueryData(['posts', 'detail'], { id: 1 });
  removePagedItems(queryClient, ['posts'], () => true);
  expect(queryClient.getQueryData(['posts', 'detail'])).toEqual({ id: 1 });
});
