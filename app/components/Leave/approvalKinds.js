import { describeDays } from '../../../core/leave/rules/days';
import { formatPeriod } from '../../utils/leaveText';
import ApprovalDetails from './ApprovalDetails';

const kind = (label, icon, titlePrefix = '') => ({
  label,
  icon,
  summarize: (summary) => ({
    title: `${titlePrefix}${summary.leaveTypeName}, ${describeDays(summary.days)}`,
    subtitle: formatPeriod(summary),
  }),
  Details: ApprovalDetails,
  ownScreen: (id) => ['LeaveDetail', { id }],
});

export default {
  leave: kind('Leave', 'calendar-outline'),
  leave_cancellation: kind('Leave cancellation', 'arrow-undo-outline', 'Cancel '),
};
