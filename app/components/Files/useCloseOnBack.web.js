import { useEffect, useEffectEvent } from 'react';

// Makes the browser's Back close what covers the screen, by giving it a history entry of its own.
// The entry keeps React Navigation's id, so that the navigator takes both entries for one screen.
export default function useCloseOnBack(onClose) {
  const close = useEffectEvent(onClose);

  useEffect(() => {
    const { history } = window;
    const onBack = () => close();
    history.pushState({ ...history.state, isCovered: true }, '');
    window.addEventListener('popstate', onBack);
    return () => {
      window.removeEventListener('popstate', onBack);
      if (history.state?.isCovered) history.back();
    };
  }, []);
}
