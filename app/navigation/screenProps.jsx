import { Suspense } from 'react';
import { Screen, SendingLock, SkeletonRows } from '../components/common';
import ErrorBoundary from '../components/ErrorBoundary';
import Header from '../components/Navigation/Header';
import componentOf from './componentOf';

export const screenProps = (entry) => ({
  name: entry.name,
  component: componentOf(entry),
  options: { title: entry.title, ...entry.options },
});

export const drawHeader = (props) => <Header {...props} />;

const LOADING = (
  <Screen>
    <SkeletonRows />
  </Screen>
);

// Inside the header and the tab bar, so that a screen that fails can still be left.
export const frameScreen = ({ children }) => (
  <ErrorBoundary>
    <SendingLock>
      <Suspense fallback={LOADING}>{children}</Suspense>
    </SendingLock>
  </ErrorBoundary>
);
