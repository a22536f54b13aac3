import { showToast } from '../../utils/toast';
import useForm from '../useForm';

/**
 * A form in a sheet that sends one mutation, says `done(answer)` and closes. With `target`, the fields that name a
 * record, only those and what was edited are sent, and `mutate` gets the whole body too. The rest is `useForm`'s.
 */
export default function useSheetForm({ mutate, target, done, onClose, ...options }) {
  return useForm({
    subject: target,
    ...options,
    async onSubmit(body, { idempotencyKey, changes }) {
      // What is sent can change between tries, so an edit carries no key.
      const request = target ? { ...target, ...changes } : { ...body, idempotencyKey };
      const answer = await mutate(request, body).unwrap();
      showToast({ tone: 'success', title: done(answer) });
      onClose(answer);
    },
  });
}
