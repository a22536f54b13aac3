import { useMemo } from 'react';
import { findProblems } from '../../../core/common/validation';
import { assessRequest, effectOf } from '../../../core/leave/rules/assessment';
import { periodSchema } from '../../../core/leave/schemas';
import { discardAttachment, ensureUploaded } from '../../services/files';
import useCompanyTime from '../useCompanyTime';
import useForm from '../useForm';

// These are about the request as a whole, so they show beside its total and not under one date.
const WHOLE_REQUEST_CODES = ['insufficient_balance', 'overlapping_leave', 'no_working_days'];

export const offeredTypes = ({ types }) => types.filter(({ active }) => active);

export const blankRequest = (planner) => ({
  leaveTypeId: offeredTypes(planner)[0].id,
  startDate: '',
  endDate: '',
  startHalf: 'full',
  endHalf: 'full',
  reason: '',
  attachment: null,
});

// A half that the form does not show, for a one-day request or a whole-day type, is not sent.
export function periodOf({ startDate, endDate, startHalf, endHalf }, allowHalfDay) {
  const halves = { startHalf, endHalf: startDate === endDate ? startHalf : endHalf };
  return { startDate: startDate || undefined, endDate: endDate || undefined, ...(allowHalfDay && halves) };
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
      reason: values.reason,
      ...extraBody?.(values),
    }),
    validate: (values) => validate?.(values, typeOf(values)),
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
  const count = useMemo(() => {
    const period = periodOf({ startDate, endDate, startHalf, endHalf }, type?.allowHalfDay);
    const { request = null, problem = null } =
      type && !findProblems(periodSchema, period) ? assessRequest(planner, type, period) : {};
    const effects = request ? effectOf(planner.ledger, type, request, today) : [];
    return { planner, today, type, request, problem, effects };
  }, [planner, today, type, startDate, endDate, startHalf, endHalf]);
  return { form, count };
}
