import { useNavigation } from '@react-navigation/native';
import { addDays, isDate, startOfWeek } from '../../../core/common/dates';
import { useTimesheetQuery } from '../../services/api/attendance';
import useCompanyTime from '../useCompanyTime';
import useHeader from '../useHeader';
import useSession from '../useSession';

/** The signed-in person's week or, with `employeeId`, that of someone they oversee. */
export default function useTimesheet(params = {}) {
  const navigation = useNavigation();
  const { employee, isAdmin } = useSession();
  const { today } = useCompanyTime();
  const week = startOfWeek(isDate(params.week) ? params.week : today);
  const isOwn = !params.employeeId || params.employeeId === employee.id;
  const whose = isOwn ? {} : { employeeId: params.employeeId };
  const query = useTimesheetQuery({ week, ...whose });
  useHeader({ title: isOwn ? 'Timesheet' : query.data?.fullName });

  const mayCorrect = isOwn || isAdmin;
  const correct = (start) => navigation.navigate('TimeCorrectionForm', { ...start, ...whose });

  function pressOf({ correction, inEventId, inDate, inTime, outTime }) {
    if (!mayCorrect) return undefined;
    if (correction) return () => navigation.navigate('TimeCorrection', { id: correction.id });
    return () => correct({ inEventId, date: inDate, inTime, ...(outTime && { outTime }) });
  }

  return {
    query,
    week,
    today,
    isOwn,
    pressOf,
    showWeek: (monday) => navigation.setParams({ week: monday }),
    addShift: mayCorrect ? () => correct({ date: addDays(week, 6) < today ? week : today }) : undefined,
  };
}
