import type { Place } from '@fob/domain';

export function findPlace(): Promise<Place | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        resolve({ latitude, longitude, accuracyM: Math.round(accuracy) }),
      () => resolve(null),
      { maximumAge: 30_000, timeout: 60_000 },
    );
  });
}
