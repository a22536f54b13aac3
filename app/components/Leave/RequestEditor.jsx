import { useMemo } from 'react';
import { needsEventDate } from '../../../core/leave/rules/policy';
import useRangePicker from '../../hooks/leave/useRangePicker';
import { offeredTypes } from '../../hooks/leave/useRequestForm';
import { Button, ChoiceField, Columns, DateField, FormError, Screen, SelectField, Stack } from '../common';
import { AttachmentField } from '../Files';
import CountedDays from './CountedDays';
import PeriodFields from './PeriodFields';
import PlannerCalendar from './PlannerCalendar';
import RequestTotal from './RequestTotal';

const MOST_TYPES_IN_VIEW = 6;

// The leave form over a `plan` from useRequestForm. Children are the fields between the dates and the attachment.
export default function RequestEditor({ plan, submitTitle, attachmentProps, notice, children }) {
  const { form, count } = plan;
  const { planner, type, request, problem, today } = count;
  const picker = useRangePicker(form, today);
  const options = useMemo(
    () => offeredTypes(planner).map(({ id, name }) => ({ value: id, label: name })),
    [planner],
  );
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
          <PeriodFields form={form} allowHalfDay={!!type?.allowHalfDay} onStartChange={picker.typeStart} />
          {!!type && needsEventDate(type) && (
            <DateField
              label="Date of the event"
              required
              hint="Such as the birth or the due date. Give the same date for all leave of one event."
              {...form.field('eventDate')}
            />
          )}
          {!!request && <CountedDays request={request} type={type} calendar={planner.calendar} />}
          {children}
          <AttachmentField label="Attachment" {...attachmentProps} {...form.field('attachment')} />
        </Stack>
      </Columns>
    </Screen>
  );
}
