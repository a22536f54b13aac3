import useSession from '../../hooks/useSession';
import { formatInstant } from '../../utils/format';
import { Banner } from '../common';

// Shown for a while after a one-time code replaced this person's password, since an admin could have used it.
export default function ResetNotice() {
  const { passwordResetAt, company } = useSession();
  if (!passwordResetAt) return null;
  const date = formatInstant(passwordResetAt, company.utcOffsetMinutes);
  return (
    <Banner
      tone="warning"
      title={`Your password was reset with a one-time code on ${date}`}
      message="If that was not you, change your password and tell your company."
    />
  );
}
