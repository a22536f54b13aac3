import { useState } from 'react';

const DISMISS_DISTANCE = 80;

// Follows a finger on a sheet's header, and dismisses the sheet when it lets go far enough down.
export default function useDragDown(onDismiss) {
  const [drag, setDrag] = useState(null);
  const distance = drag ? Math.max(drag.to - drag.from, 0) : 0;

  const handlers = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent: { pageY } }) => setDrag({ from: pageY, to: pageY }),
    onResponderMove: ({ nativeEvent: { pageY } }) => setDrag((last) => last && { ...last, to: pageY }),
    onResponderTerminate: () => setDrag(null),
    onResponderRelease: () => {
      setDrag(null);
      if (distance > DISMISS_DISTANCE) onDismiss();
    },
  };
  return { distance, handlers };
}
