import { Platform } from 'react-native';

// On the web a scrolling area takes focus, so that a keyboard can scroll it even with no control inside.
export const SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  ...Platform.select({ web: { tabIndex: 0 }, ios: { keyboardDismissMode: 'interactive' } }),
};
