export * from './databases';
export * from './fixture';
export * from './mirror';
