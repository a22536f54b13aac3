import { useNavigation } from '@react-navigation/native';
import { doubtsAbout } from '../../../core/attendance/rules/doubts';
import { correctionSchema } from '../../../core/attendance/schemas';
import { isDate, startOfWeek } from '../../../core/common/dates';
import { REQUIRED } from '../../../core/common/fields';
import {
  useCorrectTimeMutation,
  useLazyTimesheetQuery,
  useTimesheetQuery,
} from '../../services/api/attendance';
import { confirmOrStay } from '../../utils/confirm';
import { formatLongDate } from '../../utils/format';
import { showToast } from '../../utils/toast';
import useForm from '../useForm';
import useSession from '../useSession';
import useUnsavedPrompt from '../useUnsavedPrompt';
import useClock from './useClock';
import useClockQueue from './useClockQueue';

const dayIn = (sheet, date) => sheet?.days.find((day) => day.date === date);

/**
 * `params` may give the first times, the shift to correct, `end: 'optional'` if it is running, and the `failedIds`
 * of refused events that it replaces.
 */
export default function useCorrectionForm(params = {}) {
  const navigation = useNavigation();
  const { employee } = useSession();
  const { today, failed } = useClock();
  const queue = useClockQueue();
  const [correctTime] = useCorrectTimeMutation();
  const [fetchSheet] = useLazyTimesheetQuery();
  const { inEventId, replacesId, employeeId, failedIds = '' } = params;
  const isOwn = !employeeId || employeeId === employee.id;
  const namesShift = Boolean(inEventId ?? replacesId);
  const isEndOptional = params.end === 'optional';
  const weekOf = (date) => ({
    week: startOfWeek(isDate(date) ? date : today),
    ...(!isOwn && { employeeId }),
  });

  async function questionDay(date) {
    const doubts = doubtsAbout(dayIn(await fetchSheet(weekOf(date)).unwrap(), date), today);
    if (doubts.length === 0) return;
    const title = `A shift on ${formatLongDate(date)}?`;
    await confirmOrStay({
      title,
      message: doubts.join(' '),
      confirmLabel: 'Yes, that day',
    });
  }

  const form = useForm({
    initialValues: {
      date: params.date ?? today,
      inTime: params.inTime ?? '',
      outTime: params.outTime ?? '',
      removes: false,
      reason: '',
    },
    schema: correctionSchema,
    toBody: ({ date, inTime, outTime, removes, reason }) => ({
      ...(removes ? { void: true } : { date, inTime, outTime: outTime || undefined }),
      reason,
      inEventId,
      replacesId,
      employeeId,
    }),
    validate: ({ inTime, outTime, removes }) => ({
      inTime: !removes && !inTime && REQUIRED,
      outTime: !removes && !outTime && !isEndOptional && REQUIRED,
    }),
    async onSubmit(body, { idempotencyKey, unanswered }) {
      const knownDates = [namesShift && params.date, unanswered?.date];
      if (body.date && !knownDates.includes(body.date)) await questionDay(body.date);
      await correctTime({ ...body, idempotencyKey }).unwrap();
      const replaced = failed.filter(({ id }) => failedIds.split(',').includes(id));
      await Promise.allSettled(replaced.map(({ entry }) => queue.discard(entry)));
      showToast({ title: isOwn ? 'Correction sent for approval' : 'Correction entered' });
      navigation.goBack();
    },
  });
  useUnsavedPrompt(form);

  const { currentData: sheet } = useTimesheetQuery(weekOf(form.values.date));
  const pairs = dayIn(sheet, form.values.date)?.pairs ?? [];
  const shiftsThatDay = namesShift ? [] : pairs.filter(({ status }) => status !== 'voided');
  return { form, today, isOwn, namesShift, isEndOptional, shiftsThatDay };
}
