import { useNavigation } from '@react-navigation/native';
import { addDays, isDate, startOfWeek } from '../../../core/common/dates';
import { useTimesheetQuery } from '../../services/api/attendance';
import { correctionOfTimes } from '../../utils/attendance';
import withQueuedHours from '../../utils/queuedHours';
import useCompanyTime from '../useCompanyTime';
import useHeader from '../useHeader';
import useSession from '../useSession';
import useClock from './useClock';

/** The signed-in person's week or, with `employeeId`, that of someone they oversee. */
export default function useTimesheet(params = {}) {
  const navigation = useNavigation();
  const { employee } = useSession();
  const { today } = useCompanyTime();
  const { queued } = useClock();
  const week = startOfWeek(isDate(params.week) ? params.week : today);
  const isOwn = !params.employeeId || params.employeeId === employee.id;
  const whose = isOwn ? {} : { employeeId: params.employeeId };
  const query = useTimesheetQuery({ week, ...whose });
  useHeader({ title: isOwn ? 'Timesheet' : query.data?.fullName });

  const correct = (start) => navigation.navigate('TimeCorrectionForm', { ...start, ...whose });

  function pressOf(pair) {
    const { status, correction, inEventId } = pair;
    if (status === 'queued') return undefined;
    if (correction && status !== 'missing_clock_out')
      return () => navigation.navigate('TimeCorrection', { id: correction.id });
    return () => correct({ inEventId, ...correctionOfTimes(pair, status === 'open') });
  }

  return {
    query,
    week,
    today,
    isOwn,
    pressOf,
    withQueued: (sheet) => withQueuedHours(sheet, isOwn ? queued : []),
    showWeek: (monday) => navigation.setParams({ week: monday }),
    addShift: () => correct({ date: addDays(week, 6) < today ? week : today }),
  };
}
