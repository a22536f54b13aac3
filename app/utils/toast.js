import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const GLANCE_MS = 4000;
const READ_AND_ACT_MS = 8000;

export const hideToast = () => Toast.hide();

// `action` is `{label, onPress}`.
export function showToast({ tone = 'success', title, message, action }) {
  Toast.show({
    type: 'notice',
    props: { tone, title, message, action },
    visibilityTime: action || tone === 'danger' ? READ_AND_ACT_MS : GLANCE_MS,
  });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}
