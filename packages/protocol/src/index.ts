export * from './rows';
export * from './tables';
export * from './sync';
export * from './sync-api';
export * from './sign-in';
export * from './console';
export * from './transfer';
