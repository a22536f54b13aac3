import browserAdvice from '../utils/browserAdvice';
import keepAboveKeyboard from './keyboard.web';

const advice = browserAdvice({
  userAgent: navigator.userAgent,
  maxTouchPoints: navigator.maxTouchPoints,
  isInstalled: Boolean(navigator.standalone) || window.matchMedia('(display-mode: standalone)').matches,
});

/** What to tell people in this browser. Over plain HTTP nothing can be installed. */
export const ADVICE = window.isSecureContext ? advice : { ...advice, installSteps: null };

let installPrompt = null;
let keeping;

export function watchBrowser() {
  keepAboveKeyboard();
  window.addEventListener('beforeinstallprompt', (event) => {
    event.preventDefault();
    installPrompt = event;
  });
}

/** Without this, a browser that is short of space may erase drafts and queued punches. It may refuse. */
export function askToKeepStorage() {
  keeping ??= navigator.storage?.persist().catch(() => false);
}

/** Opens the browser's own dialog, which works once. Answers false where there is none. */
export function promptToInstall() {
  const prompt = installPrompt;
  installPrompt = null;
  prompt?.prompt();
  return Boolean(prompt);
}
