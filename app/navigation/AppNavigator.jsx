import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { permissionsOf } from '../../core/common/permissions';
import SideRail from '../components/Navigation/SideRail';
import useLayout from '../hooks/useLayout';
import useSession from '../hooks/useSession';
import useTheme from '../hooks/useTheme';
import { sessionApi, useGetSessionQuery } from '../services/api/session';
import { buildDirectory, DirectoryContext } from './directory';
import { linkingFor, stateAfterSessionChange } from './links';
import navigationRef from './navigationRef';
import features from './registry';
import RootStack from './RootStack';

const APP_NAME = 'Leave Claims';
const SESSION_FRESH_SECONDS = 30;

const documentTitle = {
  formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME),
};

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    const { accent: primary, page: background, card, text, border } = colors;
    return { ...base, colors: { ...base.colors, primary, background, card, text, border } };
  }, [colors, isDark]);
}

/** Everything that one sign-in sees. It is keyed by the sign-in, so no screen's state reaches the next person. */
export default function AppNavigator() {
  const dispatch = useDispatch();
  const theme = useNavigationTheme();
  const { isWide } = useLayout();
  const { employee, expired, lastEmployeeId } = useSession();
  const signedIn = Boolean(employee);
  useGetSessionQuery(undefined, { skip: !signedIn, selectFromResult: () => ({}) });

  // As text, so that a change to the rest of the record keeps the same directory.
  const permissions = permissionsOf(employee).join();
  const directory = useMemo(() => buildDirectory(features, permissions.split(',')), [permissions]);
  const linking = useMemo(() => linkingFor(directory), [directory]);
  // While this first renders, the ref still points at the navigator that it replaces.
  const [initialState] = useState(() =>
    navigationRef.isReady()
      ? stateAfterSessionChange(directory, navigationRef.getRootState(), {
          expired,
          isSomeoneElse: signedIn && !!lastEmployeeId && lastEmployeeId !== employee.id,
        })
      : undefined,
  );
  const [state, setState] = useState(null);

  const onStateChange = (nextState) => {
    setState(nextState);
    if (!signedIn) return;
    dispatch(sessionApi.util.prefetch('getSession', undefined, { ifOlderThan: SESSION_FRESH_SECONDS }));
  };

  return (
    <DirectoryContext value={directory}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={linking}
        initialState={initialState}
        documentTitle={documentTitle}
        onReady={() => setState(navigationRef.getRootState())}
        onStateChange={onStateChange}
      >
        <View style={{ flex: 1, flexDirection: 'row', backgroundColor: theme.colors.background }}>
          {signedIn && isWide && <SideRail state={state} />}
          <View role="main" style={{ flex: 1 }}>
            <RootStack />
          </View>
        </View>
        {directory.backgrounds.map(({ name, component: Background }) => (
          <Background key={name} />
        ))}
      </NavigationContainer>
    </DirectoryContext>
  );
}
