import * as SplashScreen from 'expo-splash-screen';

export const keepSplash = () => void SplashScreen.preventAutoHideAsync();
export const hideSplash = () => SplashScreen.hide();
