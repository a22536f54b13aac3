import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SPACING } from '../../constants';
import ConfirmHost from './ConfirmHost';
import ToastCard from './ToastCard';

// The library only slides a finished toast out of sight, where a keyboard or screen reader would still find it.
const TOASTS = { notice: ({ isVisible, props }) => (isVisible ? <ToastCard {...props} /> : null) };

// Draws `showToast` and `confirm`. Mount it once, after the navigator.
export default function Overlays() {
  const insets = useSafeAreaInsets();
  return (
    <>
      <ConfirmHost />
      <Toast type="notice" config={TOASTS} topOffset={insets.top + SPACING.sm} />
    </>
  );
}
