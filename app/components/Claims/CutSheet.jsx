import { findCutProblem } from '../../../core/claims/rules/checks';
import { decisionSchema } from '../../../core/approvals/schemas';
import { REQUIRED } from '../../../core/common/fields';
import { fromMinor, sumMinor, toMinor } from '../../../core/common/money';
import useForm from '../../hooks/useForm';
import { dotted, formatMoney } from '../../utils/format';
import { FormSheet, TextField } from '../common';
import FigureField from './FigureField';

/** Approves a claim with lower amounts for some of its items. */
export default function CutSheet({ step: { item: claim, requesterName }, onDecide, onClose }) {
  const { currency } = claim;
  const items = claim.items
    .map((item, index) => ({ ...item, number: index + 1 }))
    .filter(({ payable }) => Number(payable) > 0);
  const problemOf = ({ id, payable }, { amounts }) =>
    amounts[id] ? findCutProblem(amounts[id], toMinor(payable, currency), currency) : REQUIRED;

  const form = useForm({
    initialValues: { amounts: Object.fromEntries(items.map(({ id, payable }) => [id, payable])), remark: '' },
    schema: decisionSchema,
    toBody: (values) => ({ decision: 'approved', ...values }),
    validate: (values) => ({
      ...Object.fromEntries(items.map((item) => [`amounts.${item.id}`, problemOf(item, values)])),
      remark: !values.remark.trim() && 'Say why you approve less.',
    }),
    onSubmit: (body, { idempotencyKey }) => onDecide({ ...body, idempotencyKey }),
  });
  const total =
    !items.some((item) => problemOf(item, form.values)) &&
    fromMinor(sumMinor(items.map(({ id }) => toMinor(form.values.amounts[id], currency))), currency);

  return (
    <FormSheet
      form={form}
      title="Approve less"
      submitTitle={total ? `Approve ${formatMoney(total, currency)}` : 'Approve'}
      onClose={onClose}
    >
      {items.map(({ id, number, description, payable }) => (
        <FigureField
          key={id}
          label={`Item ${number}`}
          required
          currency={currency}
          suffix={currency}
          hint={dotted([`Up to ${formatMoney(payable, currency)}`, description])}
          {...form.field(`amounts.${id}`)}
          onSubmitEditing={undefined}
        />
      ))}
      <TextField
        label="Reason"
        hint={`${requesterName} will read this.`}
        required
        multiline
        {...form.field('remark')}
      />
    </FormSheet>
  );
}
