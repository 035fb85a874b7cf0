// What a feature may use of the app's frame.
export { useDevice, useSession, useSyncStatus, type SignedIn } from './contexts';
export { useAppNavigation, worksInField } from './feature';
export type { Feature, Navigation, ScreenProps } from './feature';
export { Loaded } from './loaded';
export { monitoring } from './monitoring';
export type { ScreenParams } from './screen-params';
export { SyncBadge } from './sync-badge';
export { useCommand, type CommandForm } from './use-command';
export { useLiveQuery, type LiveResult } from './use-live-query';
