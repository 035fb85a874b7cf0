import { Linking } from 'react-native';
import { telUrl } from './tel-url';

/** Opens the dialler on a number. False on a device that cannot call. */
export function dial(phone: string): Promise<boolean> {
  return Linking.openURL(telUrl(phone)).then(
    () => true,
    () => false,
  );
}

/** Opens the system's page of this app's permissions. False where there is no such page. */
export function openAppSettings(): Promise<boolean> {
  return Linking.openSettings().then(
    () => true,
    () => false,
  );
}
