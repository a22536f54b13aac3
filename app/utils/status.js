import { capitalised } from './format';

const STATUSES = {
  draft: { label: 'Draft', tone: 'neutral', icon: 'create-outline' },
  pending: { label: 'Pending', tone: 'warning', icon: 'time' },
  approved: { label: 'Approved', tone: 'success', icon: 'checkmark-circle' },
  rejected: { label: 'Rejected', tone: 'danger', icon: 'close-circle' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'remove-circle' },
  cancel_pending: { label: 'Cancellation pending', tone: 'warning', icon: 'arrow-undo-circle' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral', icon: 'remove-circle' },
  superseded: { label: 'Replaced', tone: 'neutral', icon: 'archive' },
  submitted: { label: 'Submitted', tone: 'info', icon: 'paper-plane' },
  paid: { label: 'Paid', tone: 'success', icon: 'cash' },
  closed: { label: 'Closed', tone: 'neutral', icon: 'lock-closed' },
  reopened: { label: 'Reopened', tone: 'warning', icon: 'lock-open' },
  queued: { label: 'Queued', tone: 'info', icon: 'cloud-upload' },
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-done' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle' },
  ready: { label: 'Ready', tone: 'info', icon: 'checkmark-circle' },
  published: { label: 'Published', tone: 'success', icon: 'checkmark-circle' },
  active: { label: 'Active', tone: 'success', icon: 'checkmark-circle' },
  inactive: { label: 'Inactive', tone: 'neutral', icon: 'pause-circle' },
};

export const TONE_ICONS = {
  neutral: 'information-circle',
  accent: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

// A status that a newer server adds still reads as words.
export function describeStatus(status) {
  if (Object.hasOwn(STATUSES, status)) return STATUSES[status];
  const label = capitalised(status.replace(/_/g, ' '));
  return { label, tone: 'neutral', icon: 'ellipse-outline' };
}
