import type { ReportName, Reports } from '@fob/protocol';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '../kit';

export function useReport<R extends ReportName>(
  name: R,
  query: Reports[R]['query'],
  { refreshMs }: { refreshMs?: number } = {},
): UseQueryResult<Reports[R]['answer']> {
  return useQuery({
    queryKey: ['report', name, query],
    queryFn: ({ signal }) => api.get(`/api/reports/${name}`, { ...query }, signal),
    refetchInterval: refreshMs,
  });
}
