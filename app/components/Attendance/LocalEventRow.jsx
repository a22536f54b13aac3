import { SPACING } from '../../constants';
import { EVENT_TYPES } from '../../utils/attendance';
import { confirm } from '../../utils/confirm';
import { showToast } from '../../utils/toast';
import { Button, ListRow, Row } from '../common';
import Flags from './Flags';

// An event that is only on this device: queued, or refused by the server.
export default function LocalEventRow({ event, onCorrect, onDiscard }) {
  const { type, time, failure, syncState } = event;
  const { noun, done, icon } = EVENT_TYPES[type];

  const discard = async () => {
    const isSure = await confirm({
      title: `Remove this ${noun.toLowerCase()}?`,
      message: 'It will not count towards your hours, and cannot be brought back.',
      confirmLabel: 'Remove',
      tone: 'danger',
    });
    if (isSure)
      await onDiscard().catch(() => showToast({ tone: 'danger', title: 'It could not be removed' }));
  };

  return (
    <>
      <ListRow
        icon={icon}
        tone={failure ? 'danger' : 'info'}
        title={failure ? `${noun} not accepted` : done}
        subtitle={failure?.message ?? 'Saved on this device'}
        value={time}
      >
        <Flags flags={[]} lead={{ status: syncState }} />
      </ListRow>
      {!!failure && (
        <Row wrap gap="sm" style={{ padding: SPACING.lg, paddingTop: 0 }}>
          <Button title="Turn into a correction" variant="tinted" size="small" onPress={onCorrect} />
          <Button title="Remove" variant="plain" tone="danger" size="small" onPress={discard} />
        </Row>
      )}
    </>
  );
}
