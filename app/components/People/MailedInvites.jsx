import useAction from '../../hooks/useAction';
import { useMailInvitesMutation } from '../../services/api/people';
import { plural } from '../../utils/format';
import { Button } from '../common';

export default function MailedInvites({ count, replaceOpenCodes, onMailed }) {
  const [send] = useMailInvitesMutation();
  const mailing = useAction({
    question: {
      title: `Mail ${plural(count, 'invite')}?`,
      message: 'Each person gets their own link, which nobody else sees.',
      confirmLabel: 'Mail invites',
    },
    send: () => send({ replaceOpenCodes }).unwrap(),
    done({ mailed }) {
      onMailed();
      return { title: `${plural(mailed, 'invite')} on the way` };
    },
    failure: 'No invites were mailed',
  });
  return (
    <Button
      title={count > 0 ? `Mail ${plural(count, 'invite')}` : 'Mail invites'}
      icon="mail-outline"
      disabled={count === 0}
      loading={mailing.isRunning}
      onPress={mailing.run}
    />
  );
}
