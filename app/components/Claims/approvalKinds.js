import { describeContents } from '../../utils/claimsText';
import { dotted, formatMoney } from '../../utils/format';
import ClaimReview from './ClaimReview';

export default {
  claim: {
    label: 'Claim',
    icon: 'receipt-outline',
    summarize: (summary) => ({
      title: `${summary.templateName} · ${formatMoney(summary.total, summary.currency)}`,
      subtitle: dotted([summary.flagged && 'Flagged', describeContents(summary)]),
    }),
    Details: ClaimReview,
    ownScreen: (id) => ['ClaimDetail', { id }],
  },
};
