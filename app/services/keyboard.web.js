// A browser's own bars also come and go, but none is this tall.
const SHORTEST_KEYBOARD = 120;

/**
 * A phone's keyboard covers the page without resizing it, and Safari has no setting that changes this. So the body is
 * fitted to the part left in view. Its transform makes sheets, which are fixed, fit the body and not the window.
 */
export default function keepAboveKeyboard() {
  const { visualViewport: view } = window;

  function fit() {
    // Zooming in also shrinks the view, and then the page has to stay as it is.
    const isCovered =
      view.scale < 1.01 && document.documentElement.clientHeight - view.height > SHORTEST_KEYBOARD;
    document.body.style.height = isCovered ? `${view.height}px` : '';
    document.body.style.transform = isCovered ? `translateY(${view.pageTop}px)` : '';
    return isCovered;
  }

  view?.addEventListener('scroll', fit);
  view?.addEventListener(
    'resize',
    () => fit() && document.activeElement.scrollIntoView({ block: 'nearest' }),
  );
}
