import { useNavigation } from '@react-navigation/native';
import { entrySchema } from '../../../core/pay/schemas';
import { useChangePayEntryMutation, useTakePayPageOutMutation } from '../../services/api/pay';
import useAction from '../useAction';
import useForm from '../useForm';
import useShortcuts from './useShortcuts';

/** The decisions on one entry. Each leads on to the next entry of the walk, and the last back to the batch. */
export default function useEntryReview(id, entry) {
  const navigation = useNavigation();
  const [change] = useChangePayEntryMutation();
  const [takePageOut] = useTakePayPageOutMutation();
  const { previousId, nextId } = entry.walk;
  const which = { id, entryId: entry.id };
  const known = entry.employee ?? entry.suggestedEmployee;

  const goTo = (entryId) => (entryId ? () => navigation.setParams({ entryId }) : undefined);
  const goOn = goTo(nextId) ?? (() => navigation.popTo('PayBatch', { id }));

  const form = useForm({
    initialValues: { employeeId: known?.id ?? '' },
    subject: entry.id,
    schema: entrySchema,
    validate: ({ employeeId }) => ({ employeeId: !employeeId && 'Choose whose it is, or drop it.' }),
    async onSubmit(body) {
      if (body.employeeId !== entry.employeeId) await change({ ...which, ...body }).unwrap();
      goOn();
    },
  });
  const drop = useAction({
    send: () => change({ ...which, dropped: true }).unwrap(),
    done: () => goOn(),
    failure: 'Not dropped',
  });
  const takeOut = useAction({
    send: (page) => takePageOut({ ...which, page }).unwrap(),
    done: () => ({ tone: 'success', title: 'The page is held back', message: 'Find it under Unmatched.' }),
    failure: 'Not taken out',
  });

  const isBusy = form.submitting || drop.isRunning || takeOut.isRunning;
  const [previous, next] = [goTo(previousId), goTo(nextId)];
  useShortcuts(
    isBusy
      ? {}
      : {
          ArrowLeft: previous,
          ArrowRight: next,
          'Control+Enter': () => form.submit(),
          Delete: drop.run,
          Backspace: drop.run,
        },
  );
  return { form, known, drop, takeOut, previous, next };
}
