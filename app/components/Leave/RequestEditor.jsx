import { useMemo } from 'react';
import useRangePicker from '../../hooks/leave/useRangePicker';
import { offeredTypes } from '../../hooks/leave/useRequestForm';
import { typeOptions } from '../../utils/leaveText';
import { Button, ChoiceField, Columns, FormError, Screen, SelectField, Stack } from '../common';
import { AttachmentField } from '../Files';
import CountedDays from './CountedDays';
import EventDateField from './EventDateField';
import PeriodFields from './PeriodFields';
import PlannerCalendar from './PlannerCalendar';
import RequestTotal from './RequestTotal';

const MOST_TYPES_IN_VIEW = 6;

// The leave form over a `plan` from useRequestForm. Children are the fields between the dates and the attachment.
export default function RequestEditor({ plan, submitTitle, attachmentProps, notice, children }) {
  const { form, count } = plan;
  const { planner, type, request, problem, today } = count;
  const picker = useRangePicker(form, today);
  const options = useMemo(() => typeOptions(offeredTypes(planner)), [planner]);
  const TypeField = options.length > MOST_TYPES_IN_VIEW ? SelectField : ChoiceField;
  const isShownAtField = problem && form.errorOf(problem.field);

  return (
    <Screen
      gap="lg"
      footer={
        <>
          <FormError error={form.error ?? (!isShownAtField && !form.submitting && problem)} />
          <RequestTotal count={count} />
          <Button title={submitTitle} loading={form.submitting} onPress={form.submit} />
        </>
      }
    >
      {notice}
      <Columns gap="xl">
        <Stack>
          <TypeField label="Leave type" required options={options} {...form.field('leaveTypeId')} />
          <PlannerCalendar count={count} picker={picker} />
        </Stack>
        <Stack>
          <PeriodFields form={form} allowHalfDay={!!type?.allowHalfDay} onStartChange={picker.showDate} />
          <EventDateField form={form} type={type} />
          {!!request && <CountedDays request={request} type={type} calendar={planner.calendar} />}
          {children}
          <AttachmentField label="Attachment" {...attachmentProps} {...form.field('attachment')} />
        </Stack>
      </Columns>
    </Screen>
  );
}
