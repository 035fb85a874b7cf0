import type { ProblemDocument } from '@fob/protocol';

/** No answer came, or one that was not the server's. */
export const UNREACHABLE = 'unreachable';
/** The session is over, and only the sign-in page can start another. */
export const SIGNED_OUT = 'signedOut';

export type Problem = Pick<ProblemDocument, 'code' | 'status'> &
  Partial<ProblemDocument> & { about?: string };

export class ApiError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.detail ?? problem.code);
  }

  /** The server understood and said no, so trying the same again is pointless. */
  get refused(): boolean {
    return this.problem.status >= 400 && this.problem.status < 500;
  }
}
