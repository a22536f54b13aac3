import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import useTheme from '../../hooks/useTheme';

// Pull to refresh on phones. It spins for a pull only, never for a refetch in the background.
export default function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;

  const refresh = async () => {
    setRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setRefreshing(false);
    }
  };
  return (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={refresh}
      tintColor={colors.secondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
