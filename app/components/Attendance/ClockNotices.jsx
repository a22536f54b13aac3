import { useState } from 'react';
import { SPACING } from '../../constants';
import { ADVICE } from '../../services/browser';
import { correctionOfOpen } from '../../utils/attendance';
import { formatDay, plural } from '../../utils/format';
import { Banner, Button, Row } from '../common';

// What needs the person's attention before they clock. A punch under way is not yet worth a notice.
export default function ClockNotices({ clock, isBusy, onCorrect, onCorrectFailed }) {
  const { standing, running, forgotten, queued, failed, isQueueUnreadable } = clock;
  const [stillWorkingOn, setStillWorkingOn] = useState(null);
  return (
    <>
      {standing === 'overnight' && stillWorkingOn !== running.inEventId && (
        <Banner
          icon="moon"
          title="Still working, or forgot to clock out?"
          message={`You clocked in ${running.inDate < clock.today ? 'yesterday ' : ''}at ${running.inTime}. Clock Out ends that shift now, and Clock In starts a new one.`}
        >
          <Row wrap gap="sm" style={{ marginTop: SPACING.sm }}>
            <Button
              title="Still working"
              variant="outline"
              size="small"
              onPress={() => setStillWorkingOn(running.inEventId)}
            />
            <Button
              title="I forgot"
              variant="outline"
              size="small"
              onPress={() => onCorrect(correctionOfOpen(running))}
            />
          </Row>
        </Banner>
      )}
      {!!forgotten && (
        <Banner
          tone="warning"
          title={`Forgot to clock out on ${formatDay(forgotten.inDate)}?`}
          message={`Your shift from ${forgotten.inTime} counts no hours until you say when it ended.`}
          action={{ title: 'Add the time', onPress: () => onCorrect(correctionOfOpen(forgotten)) }}
        />
      )}
      {failed.length > 0 && (
        <Banner
          tone="danger"
          title={`${plural(failed.length, 'clock event')} not accepted`}
          message="The time is still on this device. Send it as a correction to have it count."
          action={{ title: 'Send as a correction', onPress: () => onCorrectFailed(failed[0]) }}
        />
      )}
      {queued.length > 0 && !isBusy && (
        <Banner
          icon="cloud-upload"
          title={`${plural(queued.length, 'clock event')} queued`}
          message={
            ADVICE.erasesStorage
              ? 'Saved in this browser for 7 days. Open the app with a connection before then, and it is sent.'
              : 'Saved on this device, and sent as soon as the app reaches the server.'
          }
        />
      )}
      {isQueueUnreadable && (
        <Banner
          tone="warning"
          message="This device’s storage could not be read, so queued events may be missing below. Nothing was erased."
        />
      )}
    </>
  );
}
