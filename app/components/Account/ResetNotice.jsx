import useSession from '../../hooks/useSession';
import { formatInstant } from '../../utils/format';
import { Banner } from '../common';

// Shown for a while after a one-time code replaced this person's password, since an admin could have used it.
export default function ResetNotice() {
  const { codeUses, company } = useSession();
  if (!codeUses?.length) return null;
  const [date, ...earlier] = codeUses.map((at) => formatInstant(at, company.utcOffsetMinutes));
  return (
    <Banner
      tone="warning"
      title={`Your password was reset with a one-time code on ${date}`}
      message={`A code also set it on ${earlier.join('; ')}. If any of these was not you, tell your company.`}
    />
  );
}
