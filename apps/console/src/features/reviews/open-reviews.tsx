import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { readList } from '../../data/lists';
import { useFormats } from '../../kit/use-formats';
import { Status } from '../../kit/values';

const REFRESH_MS = 60_000;

/** The menu's count of what waits. It loads with the shell, so it leaves the kit's index alone. */
export function OpenReviews(): ReactElement | null {
  const formats = useFormats();
  const { data } = useQuery({
    queryKey: ['openReviews'],
    queryFn: () => readList('reviews', { filter: { open: true }, limit: 1 }),
    refetchInterval: REFRESH_MS,
  });
  return data?.total ? <Status tone="waiting" label={formats.number(data.total)} /> : null;
}
