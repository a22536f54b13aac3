import { describeContents } from '../../utils/claimsText';
import { formatMoney } from '../../utils/format';
import ClaimReview from './ClaimReview';

export default {
  claim: {
    label: 'Claim',
    icon: 'receipt-outline',
    summarize: (summary) => ({
      title: `${summary.templateName} · ${formatMoney(summary.total, summary.currency)}`,
      subtitle: [summary.flagged && 'Flagged', describeContents(summary)].filter(Boolean).join(' · '),
    }),
    Details: ClaimReview,
    ownScreen: (id) => ['ClaimDetail', { id }],
  },
};
