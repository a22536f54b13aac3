import { describeContents } from '../../utils/claimsText';
import { dotted, formatMoney } from '../../utils/format';
import ClaimReview from './ClaimReview';
import CutSheet from './CutSheet';

export default {
  claim: {
    label: 'Claim',
    icon: 'receipt-outline',
    summarize: (summary) => ({
      title: `${summary.templateName} · ${formatMoney(summary.payable ?? summary.total, summary.currency)}`,
      subtitle: dotted([summary.flagged && 'Flagged', describeContents(summary)]),
    }),
    Details: ClaimReview,
    amendment: { title: 'Approve less', icon: 'cut-outline', Sheet: CutSheet },
    ownScreen: (id) => ['ClaimDetail', { id }],
  },
};
