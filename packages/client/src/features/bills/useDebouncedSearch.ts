import {MAX_BILL_SEARCH_LENGTH} from '@counterfoil/domain/bills';
import {useEffect, useState} from 'react';

const SEARCH_DEBOUNCE_MS = 250;

export function useDebouncedSearch(search: string): string {
  const [debouncedSearch, setDebouncedSearch] = useState(search);
  useEffect(() => {
    const timer = setTimeout(
      () => setDebouncedSearch(search),
      SEARCH_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [search]);
  return debouncedSearch.trim().slice(0, MAX_BILL_SEARCH_LENGTH);
}
