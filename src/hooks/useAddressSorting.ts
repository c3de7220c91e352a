import type { Sorting } from '../components/common';
import { useScreenNavigation, useScreenParams } from './useScreen';

type SortedScreen = 'Search' | 'ListDetail';

/** Keeps a table's order in the screen's address, under the names that the server takes. */
export function useAddressSorting() {
  const { sort, order } = useScreenParams<SortedScreen>() ?? {};
  const navigation = useScreenNavigation<SortedScreen>();
  const serverSorting: Sorting = {
    sort: sort ? { key: sort, descending: order === 'desc' } : undefined,
    onSort: ({ key, descending }) =>
      navigation.setParams({ sort: key, order: descending ? 'desc' : undefined }),
  };
  return { serverSorting, sortParams: { sort, order } };
}
