import type { CommandKind, Id, Payloads, Reason, Verdict } from '@fob/domain';

export * from './console-lists';
export * from './console-reports';

export const CONSOLE_LIMITS = { commandsPerRequest: 250 } as const;

/**
 * A command as the console sends it. The server dates it and gives its document a number. The id
 * is made when the form opens, so that sending it twice has one effect.
 */
export type ConsoleCommand = {
  [K in CommandKind]: {
    id: Id;
    kind: K;
    payload: Payloads[K] extends { number: string } ? Omit<Payloads[K], 'number'> : Payloads[K];
  };
}[CommandKind];

/** `POST /api/commands`: all are applied, in order, or none. */
export interface CommandsRequest {
  commands: ConsoleCommand[];
}

export interface CommandsResponse {
  verdicts: Verdict[];
}

/** The 422 problem document of a refusal: the reason's `code`, `field` and `about`. */
export type Refusal = Reason & {
  status: number;
  title: string;
  detail?: string;
  /** Which of the request's commands was refused. */
  index?: number;
};
