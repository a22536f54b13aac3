// The build puts this inside index.html. On a first visit it shows a copy of the sign-in screen, rendered at build time,
// and passes what was typed and pressed to the app once that has drawn. The copy is no <form>, so it can submit nothing.
(() => {
  const CLICK_FOLLOWS_WITHIN_MS = 400;
  const root = document.getElementById('root');
  const copy = document.getElementById('first-screen');

  // A browser that has stored anything has the app's script too, and may be signed in.
  const isPublic = copy.dataset.except.split(' ').includes(window.location.pathname.split('/')[2]);
  if (isPublic || localStorage.length > 0) {
    copy.remove();
    return;
  }
  const scheme = matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
  copy.replaceChildren(copy.querySelector(`template.${scheme}`).content);
  copy.hidden = false;

  const counterpart = (control) =>
    root.querySelector(
      `${control.localName}[aria-label="${CSS.escape(control.getAttribute('aria-label'))}"]`,
    );

  let pressed = null;
  let isPointerDown = false;
  let releaseTimer;

  function notePress(control) {
    pressed = control;
    copy.setAttribute('aria-busy', Boolean(control));
  }

  function type(field, text) {
    // React overrides a field's own setter, and would take text that is set through it for its own.
    Reflect.set(HTMLInputElement.prototype, 'value', text, field);
    field.dispatchEvent(new Event('input', { bubbles: true }));
  }

  function press(control) {
    if (control?.localName !== 'input') control?.click();
    else control.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
  }

  function handOver() {
    // A press that began on the copy would be lost if it ended on the app.
    if (!copy.isConnected || isPointerDown || !root.textContent) return;
    root.inert = false;
    for (const field of copy.querySelectorAll('input')) {
      if (field.value && counterpart(field)) type(counterpart(field), field.value);
    }
    // The focus moves before the copy goes, or a phone would close its keyboard.
    const focused = document.activeElement;
    const next = counterpart(focused);
    next?.focus();
    if (Number.isInteger(focused.selectionStart))
      next?.setSelectionRange(focused.selectionStart, focused.selectionEnd);
    copy.remove();
    if (pressed) setTimeout(press, 0, counterpart(pressed));
  }

  function release() {
    isPointerDown = false;
    handOver();
  }

  const LISTENERS = {
    pointerdown() {
      clearTimeout(releaseTimer);
      isPointerDown = true;
    },
    pointerup() {
      releaseTimer = setTimeout(release, CLICK_FOLLOWS_WITHIN_MS);
    },
    pointercancel: release,
    contextmenu: release,
    click({ target }) {
      if (target.closest('button')) notePress(target.closest('button'));
      release();
    },
    keydown: ({ key, target }) => key === 'Enter' && notePress(target),
    // Someone who goes on typing is not ready to send.
    input: () => notePress(null),
  };
  Object.entries(LISTENERS).forEach(([name, listener]) => copy.addEventListener(name, listener));

  root.inert = true;
  new MutationObserver((_, observer) => {
    handOver();
    if (!copy.isConnected) observer.disconnect();
  }).observe(root, { childList: true, subtree: true });
})();
