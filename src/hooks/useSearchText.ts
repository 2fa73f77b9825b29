import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const SEARCH_DELAY_MS = 300;

interface SearchText {
  /** The trimmed text, debounced for use in a query. */
  search: string;
  fieldProps: { value: string; onChangeText: (text: string) => void };
}

export function useSearchText(): SearchText {
  const [value, onChangeText] = useState('');
  const [search] = useDebounce(value.trim(), SEARCH_DELAY_MS);
  return { search, fieldProps: { value, onChangeText } };
}
