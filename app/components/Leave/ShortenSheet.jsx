import { describeDays } from '../../../core/leave/rules/days';
import { countDays, narrowRequest, toPeriod } from '../../../core/leave/rules/slots';
import { shortenSchema } from '../../../core/leave/schemas';
import { periodOf } from '../../hooks/leave/useRequestForm';
import useSheetForm from '../../hooks/leave/useSheetForm';
import { useLeaveTypesQuery, useShortenLeaveMutation } from '../../services/api/leave';
import { DetailRow, FormSheet, itemsOf, TextField } from '../common';
import PeriodFields from './PeriodFields';

export default function ShortenSheet({ request, onClose }) {
  const [shorten] = useShortenLeaveMutation();
  const allowHalfDay = itemsOf(useLeaveTypesQuery().data).some(
    (type) => type.id === request.leaveTypeId && type.allowHalfDay,
  );
  const form = useSheetForm({
    initialValues: { ...toPeriod(request), remark: '' },
    schema: shortenSchema,
    toBody: (values) => ({ ...periodOf(values, true), remark: values.remark }),
    mutate: (body) => shorten({ id: request.id, ...body }),
    done: () => 'Leave shortened',
    onClose,
  });
  const kept = countDays(narrowRequest(request, periodOf(form.values, true)).dates);

  return (
    <FormSheet form={form} title="Shorten leave" submitTitle="Save" onClose={onClose}>
      <PeriodFields form={form} allowHalfDay={allowHalfDay} min={request.startDate} max={request.endDate} />
      <DetailRow label="Given back" strong value={describeDays(request.days - kept)} />
      <TextField label="Reason" required multiline hint="Shown in the trail." {...form.field('remark')} />
    </FormSheet>
  );
}
