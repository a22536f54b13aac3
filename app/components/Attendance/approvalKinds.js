import { formatSpan } from '../../utils/attendance';
import { formatDay, formatMinutes } from '../../utils/format';
import CorrectionDetails from './CorrectionDetails';

export default {
  time_correction: {
    label: 'Time correction',
    icon: 'time-outline',
    summarize: (summary) => ({
      title: `${summary.source === 'automatic' ? 'Shift to review' : 'Time correction'} · ${formatMinutes(summary.minutes)}`,
      subtitle: `${formatDay(summary.inDate)}, ${formatSpan(summary)}`,
    }),
    Details: CorrectionDetails,
    ownScreen: (id) => ['TimeCorrection', { id }],
  },
};
