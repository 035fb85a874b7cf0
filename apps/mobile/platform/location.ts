import type { Place } from '@fob/domain';
import * as Location from 'expo-location';

/** Asks for permission if need be, and for one fix. Null when either is refused. May take long. */
export async function findPlace(): Promise<Place | null> {
  try {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Android would otherwise cover the screen with an offer to turn location on.
      mayShowUserSettingsDialog: false,
    });
    const { latitude, longitude, accuracy } = coords;
    return accuracy === null ? null : { latitude, longitude, accuracyM: Math.round(accuracy) };
  } catch {
    return null;
  }
}
