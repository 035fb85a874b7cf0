import type { Submission } from '@fob/device';
import type { Reason } from '@fob/domain';
import { useEffect, useState } from 'react';
import { monitoring, useDevice } from '../../app';

interface Objections {
  reasons: Reason[];
  blocking: boolean;
}

const NONE: Objections = { reasons: [], blocking: false };
const SETTLE_MS = 200;

/** What booking would be flagged or refused for, asked of the rule itself once the taps pause. */
export function useObjections(submission: Submission | null): Objections {
  const device = useDevice();
  const [answer, setAnswer] = useState(NONE);
  useEffect(() => {
    if (!submission) return;
    let current = true;
    const timer = setTimeout(() => {
      device.preview(submission).then(
        (result) =>
          current &&
          setAnswer({ reasons: result.ok ? result.flags : [result.reason], blocking: !result.ok }),
        (error: unknown) => monitoring.report(error, 'preview'),
      );
    }, SETTLE_MS);
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [device, submission]);
  return submission ? answer : NONE;
}
