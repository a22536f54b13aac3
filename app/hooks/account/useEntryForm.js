import { useDispatch } from 'react-redux';
import { startSession } from '../../redux/session';
import { useSignInMutation } from '../../services/api/session';
import { plural } from '../../utils/format';
import useForm from '../useForm';

function lockedMessage({ retryAfterSeconds }) {
  const minutes = Math.max(1, Math.ceil(retryAfterSeconds / 60));
  return `This account is locked after too many failed tries. Try again in ${plural(minutes, 'minute')}.`;
}

/**
 * A form that ends in a session: signing in, activating or creating the company. `send` is its mutation. One that
 * works only once gives `toSignIn(values)`, the way in after a try that went through but got no answer.
 */
export default function useEntryForm({ send, toSignIn, ...options }) {
  const dispatch = useDispatch();
  const [signIn] = useSignInMutation();
  return useForm({
    ...options,
    async onSubmit(body, { values, unanswered }) {
      const answer = await send(body);
      const mayHaveWorked = toSignIn && unanswered && answer.error?.status >= 400;
      const second = mayHaveWorked && (await signIn(toSignIn(values)));
      const { data, error } = second?.data ? second : answer;
      if (error?.status === 423) throw new Error(lockedMessage(error));
      if (error) throw error;
      await dispatch(startSession(data));
    },
  });
}
