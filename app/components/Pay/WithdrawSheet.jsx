import { withdrawalSchema } from '../../../core/pay/schemas';
import useForm from '../../hooks/useForm';
import { showToast } from '../../utils/toast';
import { Banner, TextField } from '../common';
import FormSheet from './FormSheet';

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
    <FormSheet
      holdsTyping
      title={title}
      form={form}
      action={{ title: 'Withdraw now', tone: 'danger' }}
      onClose={onClose}
    >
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
