import { registerRootComponent } from 'expo';
import App from './App';
import { setAdapter } from './services/api/client';

if (process.env.EXPO_PUBLIC_STAND_IN) {
  // eslint-disable-next-line global-require -- Metro drops a require in a dead branch, and never an import.
  setAdapter(require('./services/standIn').default);
}

registerRootComponent(App);
