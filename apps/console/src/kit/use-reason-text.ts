import { describeReason, SEVERITY, type Reason } from '@fob/domain';
import { ApiError } from '../data/api-error';
import { locale } from '../i18n/language';
import { useText } from '../i18n/use-text';
import { describeFailure } from './describe-failure';

function reasonText(reason: Reason): string {
  return describeReason(reason, locale);
}

/** Words one of the books' reasons in the language in use. */
export function useReasonText(): (reason: Reason) => string {
  return reasonText;
}

/** Words whatever a request failed with. */
export function useFailureText(): (error: unknown) => string {
  const t = useText();
  return (error) =>
    error instanceof ApiError && Object.hasOwn(SEVERITY, error.problem.code)
      ? reasonText(error.problem as Reason)
      : describeFailure(error, t);
}
