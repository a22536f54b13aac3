import { useNavigation } from '@react-navigation/native';
import { toShift } from '../../../core/company/rules/shifts';
import { newScheduleSchema } from '../../../core/company/schemas';
import useSession from '../useSession';
import useUnsavedPrompt from '../useUnsavedPrompt';
import useGroupForm from './useGroupForm';

const WEEK_DAYS = 7;

/** The form keeps the days that a shorter cycle hides, in case it is lengthened again. */
export const daysOf = ({ repeats, cycleDays, days }) =>
  Array.from({ length: repeats === 'cycle' ? cycleDays : WEEK_DAYS }, (_, index) => days[index] ?? null);

const companyWeek = ({ workdays, workStart }) =>
  Array.from({ length: WEEK_DAYS }, (_, index) =>
    workdays.includes(index + 1) ? toShift({ start: workStart }) : null,
  );

export default function useScheduleForm(schedule) {
  const navigation = useNavigation();
  const { company } = useSession();
  const days = schedule?.days ?? companyWeek(company);
  const form = useGroupForm({
    what: 'schedule',
    group: schedule,
    initialValues: {
      name: schedule?.name ?? '',
      repeats: schedule?.startsOn ? 'cycle' : 'week',
      startsOn: schedule?.startsOn ?? '',
      cycleDays: days.length,
      days,
      worksHolidays: schedule?.worksHolidays ?? false,
      active: schedule?.active ?? true,
    },
    schema: newScheduleSchema,
    toBody: (values) => ({
      name: values.name,
      days: daysOf(values),
      startsOn: values.repeats === 'cycle' ? values.startsOn : null,
      worksHolidays: values.worksHolidays,
      active: values.active,
    }),
    datedFields: ['days', 'startsOn', 'worksHolidays'],
    recounts: true,
    onSaved: navigation.goBack,
  });
  useUnsavedPrompt(form);
  return form;
}
