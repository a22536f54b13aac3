import { useDispatch } from 'react-redux';
import { startSession } from '../../redux/session';
import { plural } from '../../utils/format';
import useForm from '../useForm';

function lockedMessage({ retryAfterSeconds }) {
  const minutes = Math.max(1, Math.ceil(retryAfterSeconds / 60));
  return `This account is locked after too many failed tries. Try again in ${plural(minutes, 'minute')}.`;
}

/** A form that ends in a session: signing in, activating or creating the company. `send` is its mutation. */
export default function useEntryForm({ send, ...options }) {
  const dispatch = useDispatch();
  return useForm({
    ...options,
    async onSubmit(body) {
      const { data, error } = await send(body);
      if (error?.status === 423) throw new Error(lockedMessage(error));
      if (error) throw error;
      await dispatch(startSession(data));
    },
  });
}
