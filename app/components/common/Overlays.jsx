import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { SPACING } from '../../constants';
import { resumeToast } from '../../utils/toast';
import ConfirmHost from './ConfirmHost';
import { LockedContext } from './contexts';
import ToastCard from './ToastCard';

// The library only slides a finished toast out of sight, where a keyboard or screen reader would still find it.
const TOASTS = { notice: ({ isVisible, props }) => (isVisible ? <ToastCard {...props} /> : null) };

// Draws `showToast` and `confirm`. One is mounted after the navigator and one in each Sheet; the newest draws.
export default function Overlays({ coversParent }) {
  const insets = useSafeAreaInsets();
  useEffect(() => resumeToast, []);
  return (
    <LockedContext value={false}>
      <ConfirmHost coversParent={coversParent} />
      <Toast type="notice" config={TOASTS} topOffset={insets.top + SPACING.sm} />
    </LockedContext>
  );
}
