import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const GLANCE_MS = 4000;
const READ_AND_ACT_MS = 8000;

let latest = null;

export function hideToast() {
  latest = null;
  Toast.hide();
}

/** Draws the latest toast for the time that it has left, so that it outlasts the sheet that it was shown in. */
export function resumeToast() {
  const visibilityTime = latest ? latest.endsAt - performance.now() : 0;
  if (visibilityTime > 0) Toast.show({ type: 'notice', props: latest.props, visibilityTime });
}

// `action` is `{label, onPress}`.
export function showToast({ tone = 'success', title, message, action }) {
  const duration = action || tone === 'danger' ? READ_AND_ACT_MS : GLANCE_MS;
  latest = { props: { tone, title, message, action }, endsAt: performance.now() + duration };
  resumeToast();
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}
