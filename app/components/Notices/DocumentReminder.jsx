import useAction from '../../hooks/useAction';
import { useRemindOfDocumentsMutation } from '../../services/api/notices';
import { plural } from '../../utils/format';
import { Button } from '../common';

const people = (count) => plural(count, 'person', 'people');

function describeOutcome({ reminded, alreadyReminded }) {
  const message =
    alreadyReminded > 0 ? `${people(alreadyReminded)} had a reminder in the last 24 hours.` : undefined;
  return reminded > 0
    ? { title: `${people(reminded)} reminded`, message }
    : {
        tone: 'info',
        title: 'Nobody was reminded',
        message: message ?? 'Everyone who can sign in has opened theirs.',
      };
}

export default function DocumentReminder({ what: { kind, period } }) {
  const [remind] = useRemindOfDocumentsMutation();
  const reminding = useAction({
    question: {
      title: 'Send a reminder?',
      message: 'Everyone who can sign in and has not opened theirs is told, at most once a day.',
      confirmLabel: 'Send reminder',
    },
    send: () => remind({ kind, period }).unwrap(),
    done: describeOutcome,
    failure: 'Nobody was reminded',
  });
  return (
    <Button
      title="Remind those yet to open"
      icon="notifications-outline"
      variant="outline"
      loading={reminding.isRunning}
      onPress={reminding.run}
    />
  );
}
