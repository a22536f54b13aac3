import { showToast } from '../../utils/toast';
import useForm from '../useForm';

/** A form in a sheet that sends one mutation, says `done(answer)` and closes. The rest is `useForm`'s. */
export default function useSheetForm({ mutate, done, onClose, ...options }) {
  return useForm({
    ...options,
    async onSubmit(body, { idempotencyKey }) {
      const answer = await mutate({ ...body, idempotencyKey }).unwrap();
      showToast({ tone: 'success', title: done(answer) });
      onClose(answer);
    },
  });
}
