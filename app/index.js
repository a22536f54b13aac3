import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import App from './App';
import { watchBrowser } from './services/browser';
import watchReleases from './services/releases';
import loadSharedCodeOnDemand from './services/sharedCode';
import watchUncaughtErrors from './services/uncaughtErrors';

SplashScreen.preventAutoHideAsync();
watchUncaughtErrors();
watchReleases();
watchBrowser();

// Metro drops a require in a dead branch, and never an import.
registerRootComponent(process.env.EXPO_PUBLIC_STAND_IN ? require('./services/standIn').default(App) : App);
// Last, since it wraps a loader that Expo installs when it is first used.
loadSharedCodeOnDemand();
