import { useEffect } from 'react';
import { useLocation, useNavigate } from 'react-router-dom';

/** The search, filters and page with which each list was last shown. */
const lastSearch = new Map<string, string>();

export function useRememberedList(): void {
  const { pathname, search } = useLocation();
  useEffect(() => {
    lastSearch.set(pathname, search);
  }, [pathname, search]);
}

export function asLastShown(path: string): string {
  return path + (lastSearch.get(path) ?? '');
}

/** Goes back to a list as it was left, so that a clerk can work down its rows. */
export function useReturnTo(path: string): () => void {
  const navigate = useNavigate();
  return () => void navigate(asLastShown(path));
}
