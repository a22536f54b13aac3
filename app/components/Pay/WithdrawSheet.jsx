import { withdrawalSchema } from '../../../core/pay/schemas';
import useCompanyTime from '../../hooks/useCompanyTime';
import useForm from '../../hooks/useForm';
import { usePayWithdrawalQuery, useWithdrawPayMutation } from '../../services/api/pay';
import { formatInstant, plural } from '../../utils/format';
import { showToast } from '../../utils/toast';
import { Banner, ChoiceField, FormSheet, Skeleton, TextField } from '../common';
import QueryError from '../common/QueryError';

// People go on opening their documents while the admin writes a reason.
const POLL_MS = 3000;

const AFTERWARDS = [
  { value: 'keep', label: 'Stays superseded', description: 'It was wrong too. You can publish a right one' },
  { value: 'restore', label: 'Is current again', description: 'The correction was the mistake' },
];

function Readers({ effect: { documents, opened, openedAt }, fullName }) {
  const { utcOffsetMinutes } = useCompanyTime();
  if (documents === 0) return <Banner tone="neutral" message="Nothing is left to withdraw." />;
  if (opened === 0) return <Banner tone="success" message="Nobody has opened it." />;
  return (
    <Banner
      tone="warning"
      title={
        fullName
          ? `${fullName} opened it on ${formatInstant(openedAt, utcOffsetMinutes)}`
          : `${plural(opened, 'has', 'have')} been opened. The batch lists by whom.`
      }
      message="Withdrawing cannot take back what was read, saved or printed."
    />
  );
}

// Withdraws what is at `path`: a batch, or the one document of `fullName`.
export default function WithdrawSheet({ path, fullName, onClose }) {
  const query = usePayWithdrawalQuery(path, { pollingInterval: POLL_MS });
  const effect = query.currentData;
  const [withdraw] = useWithdrawPayMutation();
  const form = useForm({
    initialValues: { reason: '', afterwards: '' },
    subject: path,
    schema: withdrawalSchema,
    toBody: ({ reason, afterwards }) => ({ reason, restoreReplaced: afterwards === 'restore' }),
    validate: ({ afterwards }) => ({
      afterwards: effect?.replaced > 0 && !afterwards && 'Choose which is meant.',
    }),
    async onSubmit(body) {
      await withdraw({ path, ...body }).unwrap();
      showToast({ tone: 'success', title: 'Withdrawn' });
      onClose();
    },
  });
  const batchTitle = effect ? `Withdraw ${plural(effect.documents, 'document')}` : 'Withdraw the batch';

  return (
    <FormSheet
      title={fullName ? `Withdraw from ${fullName}` : batchTitle}
      form={form}
      submitTitle="Withdraw now"
      tone="danger"
      onClose={onClose}
    >
      {query.isError && <QueryError query={query} />}
      {!query.isError &&
        (effect ? <Readers effect={effect} fullName={fullName} /> : <Skeleton height={48} />)}
      {effect?.replaced > 0 && (
        <ChoiceField
          label={`It replaced ${plural(effect.replaced, 'earlier document')}. ${effect.replaced > 1 ? 'Each' : 'That one'}`}
          required
          options={AFTERWARDS}
          {...form.field('afterwards')}
        />
      )}
      <TextField
        label="Reason"
        required
        multiline
        hint="Kept for admins. The employee does not see it."
        {...form.field('reason')}
      />
    </FormSheet>
  );
}
