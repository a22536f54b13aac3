import { describeDays } from '../../../core/leave/rules/days';
import { formatDate } from '../../utils/format';
import { formatPeriod } from '../../utils/leaveText';
import ApprovalDetails from './ApprovalDetails';
import CreditFacts from './CreditFacts';
import OwnBalanceDetails from './OwnBalanceDetails';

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
  leave_credit: {
    label: 'Days in lieu',
    icon: 'time-outline',
    summarize: ({ days, workedOn }) => ({
      title: `${describeDays(days)} in lieu`,
      subtitle: `Worked on ${formatDate(workedOn)}`,
    }),
    Details: CreditFacts,
    ownScreen: (id) => ['CreditDetail', { id }],
  },
  leave_balance: {
    label: 'Leave balance',
    icon: 'swap-vertical',
    summarize: ({ leaveTypeName, yearName, change }) => ({
      title: `${leaveTypeName} balance for ${yearName}`,
      subtitle: change,
    }),
    Details: OwnBalanceDetails,
    ownScreen: () => ['Leave'],
  },
};
