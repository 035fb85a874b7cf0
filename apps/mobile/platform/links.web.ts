import { telUrl } from './tel-url';

export async function dial(phone: string): Promise<boolean> {
  location.assign(telUrl(phone));
  return true;
}

/** A page cannot open the browser's settings, so the screen has to say where they are. */
export async function openAppSettings(): Promise<boolean> {
  return false;
}
