const MESSAGES = {
  newerRelease: 'This database was written by a newer release of the app',
  otherUser: 'This database belongs to another user',
};

/** The database was left exactly as it was found. */
export class DeviceOpenError extends Error {
  constructor(readonly reason: keyof typeof MESSAGES) {
    super(MESSAGES[reason]);
    this.name = 'DeviceOpenError';
  }
}
