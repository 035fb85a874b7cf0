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

/** The office may point a held command at other records. It cannot change goods or amounts. */
export const CORRECTABLE_FIELDS = [
  'customerId',
  'routeId',
  'priceGroupId',
  'orderId',
  'invoiceId',
  'entryId',
] as const;

export type Corrections = Partial<Record<(typeof CORRECTABLE_FIELDS)[number], Id | null>>;

/**
 * `POST /api/reviews/{id}/settle`, which answers with the command's `verdict`.
 * - `approve` decides a held command again, corrected, and lifts the holds that may be waived.
 * - `reject` rejects a held command.
 * - `dismiss` closes the review of an accepted one.
 */
export interface Settlement {
  action: 'approve' | 'reject' | 'dismiss';
  corrections?: Corrections;
  note?: string;
}
