import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext, HeaderShownContext } from '@react-navigation/elements';
import { useContext } from 'react';

// What the navigator draws around this screen.
export default function useBars() {
  return {
    hasHeader: useContext(HeaderShownContext),
    headerHeight: useContext(HeaderHeightContext) ?? 0,
    hasTabBar: Boolean(useContext(BottomTabBarHeightContext)),
  };
}
