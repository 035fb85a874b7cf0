import { ACCOUNT_INACTIVE } from '@fob/protocol';
import { ApiError, SIGNED_OUT, UNREACHABLE } from '../data/api-error';
import type { Text, TextKey } from '../i18n/catalog';

const BY_CODE: Record<string, TextKey> = {
  [UNREACHABLE]: 'kit.unreachable',
  [SIGNED_OUT]: 'kit.signedOut',
  [ACCOUNT_INACTIVE]: 'kit.inactiveAccount',
};

const BY_STATUS: Record<number, TextKey> = {
  403: 'kit.adminsOnly',
  404: 'kit.notFound',
  409: 'kit.alreadySent',
  429: 'kit.busy',
  503: 'kit.busy',
};

/** Words a failure that is not one of the books' own reasons. */
export function describeFailure(error: unknown, t: Text): string {
  const problem = error instanceof ApiError ? error.problem : undefined;
  const key = problem && (BY_CODE[problem.code] ?? BY_STATUS[problem.status]);
  if (key) return t(key);
  return t('kit.failed', { detail: error instanceof Error ? error.message : String(error) });
}
