import { isRightToLeft, type Locale } from '@fob/domain';
import { I18nManager } from 'react-native';

/** The app mirrors its own views at once. This sets the root's direction from the next start. */
export function announceLanguage(locale: Locale): void {
  I18nManager.allowRTL(isRightToLeft(locale));
  I18nManager.forceRTL(isRightToLeft(locale));
}
