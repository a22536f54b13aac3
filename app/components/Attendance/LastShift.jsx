import useClock from '../../hooks/attendance/useClock';
import usePosition from '../../hooks/attendance/usePosition';
import usePunch from '../../hooks/attendance/usePunch';
import { useOpenShiftQuery } from '../../services/api/attendance';
import { EVENT_TYPES } from '../../utils/attendance';
import { formatDate } from '../../utils/format';
import { Banner, FormError } from '../common';

function OpenShift({ clock, refreshStatus }) {
  const { punch, busyWith, error } = usePunch({ clock, position: usePosition(), refreshStatus });
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      title="You are still clocked in"
      message="Clock out, so that your last shift counts."
      action={{ title: EVENT_TYPES.out.action, loading: Boolean(busyWith), onPress: () => punch('out') }}
    >
      <FormError error={error?.message} />
    </Banner>
  );
}

/** A leaver has no Attendance tab, so their last shift is ended here. */
export default function LastShift() {
  const { data, refetch } = useOpenShiftQuery();
  const clock = useClock();
  const refused = clock.failed.map(
    ({ type, date, time }) => `${EVENT_TYPES[type].noun}, ${formatDate(date)} ${time}`,
  );
  return (
    <>
      {!!data?.openShift && clock.queued.length === 0 && <OpenShift clock={clock} refreshStatus={refetch} />}
      {refused.length > 0 && (
        <Banner
          tone="warning"
          title="Some of your times were not recorded"
          message={`Ask an admin to enter them: ${refused.join('; ')}.`}
        />
      )}
    </>
  );
}
