import { showToast } from './toast';

/** The toast for a call that timed out. A later one replaces it, so a form can offer its own whole submission. */
export default function offerRetry(onPress) {
  showToast({ tone: 'warning', title: 'The server is slow to answer', action: { label: 'Retry', onPress } });
}
