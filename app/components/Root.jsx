import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import usePreferences from '../hooks/usePreferences';
import useSession from '../hooks/useSession';
import useTheme from '../hooks/useTheme';
import AppNavigator from '../navigation/AppNavigator';
import { connect, createAppStore, restore } from '../redux/store';
import { sendErrorReports } from '../services/errorReporting';
import { clearTemporaryFiles } from '../services/files';
import { onSignOut } from '../services/session';
import { Overlays, ThemeProvider } from './common';
import ErrorBoundary from './ErrorBoundary';

function Content() {
  const { isDark } = useTheme();
  const { signInId, documentsOnly } = useSession();
  useEffect(() => {
    sendErrorReports();
  }, [signInId]);

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ErrorBoundary>
        <AppNavigator key={`${signInId}/${documentsOnly}`} />
      </ErrorBoundary>
      <Overlays />
    </>
  );
}

function Themed() {
  const [{ themeMode }] = usePreferences();
  return (
    <ThemeProvider mode={themeMode}>
      <Content />
    </ThemeProvider>
  );
}

export default function Root() {
  const [store] = useState(createAppStore);
  const [restored, setRestored] = useState(false);

  useEffect(() => connect(store), [store]);
  useEffect(() => {
    clearTemporaryFiles();
    return onSignOut(clearTemporaryFiles);
  }, []);
  useEffect(() => {
    restore(store).then(() => {
      setRestored(true);
      SplashScreen.hide();
    });
  }, [store]);

  return (
    <Provider store={store}>
      <SafeAreaProvider>{restored && <Themed />}</SafeAreaProvider>
    </Provider>
  );
}
