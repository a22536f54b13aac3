import { withdrawalSchema } from '../../../core/pay/schemas';
import useForm from '../../hooks/useForm';
import { showToast } from '../../utils/toast';
import { Banner, FormSheet, TextField } from '../common';

// `opened` says who has already read what is withdrawn, if anyone has.
export default function WithdrawSheet({ title, opened, withdraw, onClose }) {
  const form = useForm({
    initialValues: { reason: '' },
    schema: withdrawalSchema,
    async onSubmit(body) {
      await withdraw(body).unwrap();
      showToast({ tone: 'success', title: 'Withdrawn' });
      onClose();
    },
  });
  return (
    <FormSheet title={title} form={form} submitTitle="Withdraw now" tone="danger" onClose={onClose}>
      {opened ? (
        <Banner
          tone="warning"
          title={opened}
          message="Withdrawing cannot take back what was read, saved or printed."
        />
      ) : (
        <Banner tone="success" message="Nobody has opened it." />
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
