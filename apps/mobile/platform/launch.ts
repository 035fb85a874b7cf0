import * as SplashScreen from 'expo-splash-screen';

/** Keeps the splash screen up until `finishLaunch`. */
export function beginLaunch(): void {
  void SplashScreen.preventAutoHideAsync();
}

/** The first screen has been drawn. */
export function finishLaunch(): void {
  SplashScreen.hide();
}
