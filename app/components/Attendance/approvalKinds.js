import { formatSpan } from '../../utils/attendance';
import { dotted, formatDay, formatMinutes } from '../../utils/format';
import CorrectionDetails from './CorrectionDetails';
import OtherTimesSheet from './OtherTimesSheet';

function titleOf(summary) {
  if (summary.void) return 'Shift to remove';
  return summary.source === 'automatic' ? 'Shift to review' : 'Time correction';
}

export default {
  time_correction: {
    label: 'Time correction',
    icon: 'time-outline',
    summarize: (summary) => ({
      title: dotted([titleOf(summary), summary.outTime && formatMinutes(summary.minutes)]),
      subtitle: `${formatDay(summary.inDate)}, ${formatSpan(summary)}`,
    }),
    Details: CorrectionDetails,
    amendment: { title: 'Approve other times', icon: 'create-outline', Sheet: OtherTimesSheet },
    ownScreen: (id) => ['TimeCorrection', { id }],
  },
};
