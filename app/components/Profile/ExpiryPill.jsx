import { daysBetween } from '../../../core/common/dates';
import { EXPIRY_NOTICE_DAYS } from '../../../core/profile/rules';
import useCompanyTime from '../../hooks/useCompanyTime';
import { formatDays } from '../../utils/format';
import { StatusPill } from '../common';

// Nothing while the date is far off.
export default function ExpiryPill({ date }) {
  const daysLeft = daysBetween(useCompanyTime().today, date);
  if (daysLeft > EXPIRY_NOTICE_DAYS) return null;
  if (daysLeft < 0) return <StatusPill tone="danger" label="Expired" />;
  return (
    <StatusPill tone="warning" label={daysLeft === 0 ? 'Expires today' : `${formatDays(daysLeft)} left`} />
  );
}
