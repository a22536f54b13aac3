import { useMemo } from 'react';
import { isDate } from '../../../core/common/dates';
import { REQUIRED } from '../../../core/common/fields';
import { findProblems } from '../../../core/common/validation';
import { assessRequest, effectOf } from '../../../core/leave/rules/assessment';
import { ledgerOf } from '../../../core/leave/rules/ledger';
import { needsEventDate } from '../../../core/leave/rules/policy';
import { periodSchema } from '../../../core/leave/schemas';
import { useRequestPlannerQuery } from '../../services/api/leave';
import { discardAttachment, ensureUploaded } from '../../services/files';
import useCompanyTime from '../useCompanyTime';
import useForm from '../useForm';

// These are about the request as a whole, so they show beside its total and not under one date.
const WHOLE_REQUEST_CODES = [
  'insufficient_balance',
  'overlapping_leave',
  'no_working_days',
  'not_yet_eligible',
];

export const offeredTypes = ({ types }) => types.filter(({ active }) => active);

export const blankRequest = (planner) => ({
  leaveTypeId: offeredTypes(planner)[0].id,
  startDate: '',
  endDate: '',
  startHalf: 'full',
  endHalf: 'full',
  eventDate: '',
  reason: '',
  attachment: null,
});

// A half that the form does not show, for a one-day request or a whole-day type, is not sent.
export function periodOf({ startDate, endDate, startHalf, endHalf }, allowHalfDay) {
  const halves = { startHalf, endHalf: startDate === endDate ? startHalf : endHalf };
  return { startDate: startDate || undefined, endDate: endDate || undefined, ...(allowHalfDay && halves) };
}

export const eventDateFor = (type, eventDate) => (type && needsEventDate(type) && eventDate) || undefined;

/** The planner holds the present leave years. For an earlier date one that reaches back is fetched, if it can be. */
function usePlannerFor(planner, startDate) {
  const isCovered = !isDate(startDate) || startDate >= planner.since;
  const earlier = useRequestPlannerQuery(
    { employeeId: planner.ledger.employeeId, from: `${startDate.slice(0, 4)}-01-01` },
    { skip: isCovered },
  );
  return isCovered ? planner : earlier.currentData;
}

/**
 * The leave form, counted as it is filled in by the functions that the server uses.
 * Its `count` stays the same while the reason is typed. `blockedBy` says why it cannot be sent now.
 */
export default function useRequestForm({
  planner,
  initialValues,
  schema,
  extraBody,
  validate,
  blockedBy,
  send,
  onSent,
}) {
  const { today } = useCompanyTime();
  const typeOf = ({ leaveTypeId }) => offeredTypes(planner).find(({ id }) => id === leaveTypeId);

  const form = useForm({
    initialValues,
    schema,
    toBody: (values) => ({
      leaveTypeId: typeOf(values)?.id,
      ...periodOf(values, typeOf(values)?.allowHalfDay),
      eventDate: eventDateFor(typeOf(values), values.eventDate),
      reason: values.reason,
      ...extraBody?.(values),
    }),
    validate: (values) => ({
      eventDate: needsEventDate(typeOf(values) ?? {}) && !values.eventDate && REQUIRED,
      ...validate?.(values, typeOf(values)),
    }),
    fieldOf: (path) => (path === 'attachmentId' ? 'attachment' : path),
    async onSubmit(body, { idempotencyKey, values }) {
      if (blockedBy) throw new Error(blockedBy);
      const attachmentId = await ensureUploaded(values.attachment);
      const request = await send({ ...body, attachmentId, idempotencyKey }).catch((error) => {
        throw WHOLE_REQUEST_CODES.includes(error.code) ? new Error(error.message) : error;
      });
      await discardAttachment(values.attachment);
      await onSent(request);
    },
  });

  const type = typeOf(form.values);
  const { startDate, endDate, startHalf, endHalf } = form.values;
  const eventDate = eventDateFor(type, isDate(form.values.eventDate) && form.values.eventDate);
  const covering = usePlannerFor(planner, startDate);
  const count = useMemo(() => {
    const ledger = ledgerOf(covering ?? planner);
    const period = periodOf({ startDate, endDate, startHalf, endHalf }, type?.allowHalfDay);
    const canCount = covering?.types.some(({ id }) => id === type?.id) && !findProblems(periodSchema, period);
    const { request = null, problem = null } = canCount
      ? assessRequest(ledger, type, { ...period, eventDate })
      : {};
    const effects = request ? effectOf(ledger, request, today) : [];
    // An event date that is still to be typed is no mistake yet.
    const isUnfinished = problem?.field === 'eventDate' && !eventDate;
    return {
      planner: covering ?? planner,
      ledger,
      today,
      type,
      request,
      problem: isUnfinished ? null : problem,
      effects,
    };
  }, [planner, covering, today, type, startDate, endDate, startHalf, endHalf, eventDate]);
  return { form, count };
}
