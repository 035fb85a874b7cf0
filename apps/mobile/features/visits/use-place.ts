import type { Place } from '@fob/domain';
import { useEffect, useRef } from 'react';
import { useSession } from '../../app';
import { findPlace } from '../../platform/location';

/**
 * Starts looking for the phone's place when a screen opens, if the company stamps visits.
 * The function gives what has been found by then, to spread into a payload: work never waits for it.
 */
export function usePlace(): () => { place?: Place } {
  const { stampVisits } = useSession().company;
  const found = useRef<Place | null>(null);
  useEffect(() => {
    if (stampVisits) void findPlace().then((place) => (found.current = place));
  }, [stampVisits]);
  return () => (stampVisits && found.current ? { place: found.current } : {});
}
