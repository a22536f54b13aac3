import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import App from './App';
import { setAdapter } from './services/api/client';
import watchReleases from './services/releases';
import watchUncaughtErrors from './services/uncaughtErrors';

SplashScreen.preventAutoHideAsync();
watchUncaughtErrors();
watchReleases();

if (process.env.EXPO_PUBLIC_STAND_IN) {
  // eslint-disable-next-line global-require -- Metro drops a require in a dead branch, and never an import.
  setAdapter(require('./services/standIn').default);
}

registerRootComponent(App);
