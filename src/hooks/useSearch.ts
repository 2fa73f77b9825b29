import { useMemo } from 'react';

import { type SearchFields, SearchIndex } from '../utils/SearchIndex';
import { useSearchText } from './useSearchText';

interface Search<Item> extends Pick<
  ReturnType<typeof useSearchText>,
  'fieldProps'
> {
  /** The text for which `results` were found. */
  query: string;
  results: Item[];
}

/** Searches `items` on the device. `getFields` must be a stable reference. */
export function useSearch<Item>(
  items: Item[],
  getFields: (item: Item) => SearchFields,
): Search<Item> {
  const { search: query, fieldProps } = useSearchText();
  const index = useMemo(
    () => new SearchIndex(items, getFields),
    [items, getFields],
  );
  const results = useMemo(() => index.findItems(query), [index, query]);
  return { fieldProps, query, results };
}
