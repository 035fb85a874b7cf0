import { QueryClient } from '@tanstack/react-query';
import { ApiError } from './api-error';

export const queryClient = new QueryClient({
  defaultOptions: {
    // `always`: the server may be on this very computer, where being offline changes nothing.
    queries: {
      networkMode: 'always',
      retry: (failures, error) => failures < 1 && !(error instanceof ApiError && error.refused),
    },
    mutations: { networkMode: 'always' },
  },
});
