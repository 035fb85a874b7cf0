/** A mistake that the operator can correct. The command line prints its message without a stack. */
export class UsageError extends Error {
  override readonly name = 'UsageError';
}
