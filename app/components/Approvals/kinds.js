import attendance from '../Attendance/approvalKinds';
import claims from '../Claims/approvalKinds';
import leave from '../Leave/approvalKinds';
import pay from '../Pay/approvalKinds';
import profile from '../Profile/approvalKinds';

/**
 * How each kind of item is shown, by its `itemType`: `{label, icon, summarize(summary), Details, ownScreen(itemId)}`.
 * `summarize` answers `{title, subtitle}`, and `Details` is given the `item` that the server describes.
 */
export default { ...leave, ...claims, ...profile, ...attendance, ...pay };
