/** Faults that befall one request, with how often each does on a bad link. */
export const REQUEST_FAULTS = {
  lostRequest: 2,
  lostReply: 4,
  repeatedRequest: 2,
  repeatedReply: 2,
  delayedRequest: 3,
  delayedReply: 3,
  serverError: 3,
  tooManyRequests: 1,
} as const;

/** Faults that the run brings about between two actions, with how often. */
export const EVENT_FAULTS = {
  captivePortal: 2,
  expiredToken: 2,
  phoneCrash: 5,
  serverCrash: 4,
  phoneDiskFull: 2,
  serverDiskFull: 1,
  wrongClock: 2,
  routeReassigned: 2,
  userDeactivated: 1,
  signedInAgain: 1,
  weeksPass: 2,
  serverRestored: 2,
  phoneRestored: 2,
} as const;

export type RequestFault = keyof typeof REQUEST_FAULTS;
export type EventFault = keyof typeof EVENT_FAULTS;

/** Reordering is what comes of delays, and is counted when it does. */
export type Fault = RequestFault | EventFault | 'offline' | 'reorderedRequest' | 'reorderedReply';

export const FAULTS = [
  ...Object.keys(REQUEST_FAULTS),
  ...Object.keys(EVENT_FAULTS),
  'offline',
  'reorderedRequest',
  'reorderedReply',
] as Fault[];

/**
 * What a test may take away, to show that the checks then fail. Each is removed from outside, at
 * the database or the source of randomness: the product has no switch for any of them.
 */
export const SAFEGUARDS = [
  'storedVerdicts',
  'cursorToken',
  'phoneTransaction',
  'serverTransaction',
  'retainedCommands',
] as const;

export type Safeguard = (typeof SAFEGUARDS)[number];
