import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';
import { accuracyProblem, needsSelfie, placeAmong } from '../../../core/attendance/rules/geofence';
import { SEQUENCE_PROBLEMS, sequenceProblem } from '../../../core/attendance/rules/sequence';
import { isOnline } from '../../services/connectivity';
import { keepAttachment, releaseFile } from '../../services/files';
import { clockNow, describePlace, EVENT_TYPES } from '../../utils/attendance';
import { confirm } from '../../utils/confirm';
import newId from '../../utils/newId';
import { showToast } from '../../utils/toast';
import useSession from '../useSession';
import useClockQueue from './useClockQueue';
import useSelfie from './useSelfie';

const UNSAVED = {
  message: 'This device could not save it, and the server was not reached. Free some storage and try again.',
};

function announce(feel, toast) {
  // Some devices have nothing to vibrate with.
  Haptics.notificationAsync(Haptics.NotificationFeedbackType[feel]).catch(() => {});
  showToast(toast);
}

const confirmGivingUp = ({ inTime }) =>
  confirm({
    title: 'Start a new shift?',
    message: `Your shift from ${inTime} is still open. It will count no hours until you say when it ended. If you are finishing it now, use Clock Out.`,
    confirmLabel: 'Start a new shift',
    cancelLabel: 'Go back',
  });

/**
 * `punch(type)` clocks in or out, and `recordArrival()` clocks in without a position. `busyWith` is the type under
 * way, `error` why the last one was not made, and `camera` is to be rendered.
 */
export default function usePunch({ clock, position, refreshStatus }) {
  const { company, employee } = useSession();
  const queue = useClockQueue();
  const isBusy = useRef(false);
  const [busyWith, setBusyWith] = useState(null);
  const [error, setError] = useState(null);

  const refuseOutOfTurn = (code, action) =>
    announce('Warning', { tone: 'warning', title: SEQUENCE_PROBLEMS[code], action });

  function refuse(type, message) {
    announce('Error', { tone: 'danger', title: `Not ${EVENT_TYPES[type].done.toLowerCase()}`, message });
  }

  function report(type, outcome) {
    const { done, noun } = EVENT_TYPES[type];
    const { state, event, error: refusal = UNSAVED } = outcome;
    if (state === 'synced') {
      announce('Success', { title: `${done} at ${event.time}`, message: describePlace(event) });
    } else if (state === 'queued') {
      const message = 'It is saved on this device, and will be sent by itself.';
      announce('Success', { tone: 'info', title: `${noun} queued`, message });
    } else if (refusal.code in SEQUENCE_PROBLEMS) {
      refuseOutOfTurn(refusal.code);
      refreshStatus();
    } else {
      refuse(type);
      setError(refusal);
      refreshStatus();
    }
  }

  /** The fields that say where a punch is made, or null after telling the person why there are none. */
  async function findPlace({ type, withoutPosition }, options) {
    if (withoutPosition) return { withoutPosition };
    const { fix } = await position.locate(options);
    const problem = fix ? accuracyProblem(fix.accuracyM) : 'Your position could not be read.';
    if (problem) refuse(type, problem);
    return problem ? null : fix;
  }

  async function send(type, place, photo) {
    const { clockOffsetMs } = clock.status ?? {};
    const event = { id: newId(), type, deviceTime: new Date().toISOString(), clockOffsetMs, ...place };
    report(type, await queue.add(event, photo));
  }

  // A camera can stay open for as long as a walk takes, so the position is read again after the photo.
  async function sendWithSelfie(intent, file) {
    const place = await findPlace(intent, { anew: true });
    if (place) await send(intent.type, place, await keepAttachment(file, employee.id));
    else releaseFile(file);
  }

  async function run(type, work) {
    if (isBusy.current) return;
    isBusy.current = true;
    setBusyWith(type);
    setError(null);
    try {
      await work();
    } catch (failure) {
      refuse(type);
      setError(failure);
    } finally {
      isBusy.current = false;
      setBusyWith(null);
    }
  }

  const { takeSelfie, camera } = useSelfie((intent, file) =>
    run(intent.type, () => sendWithSelfie(intent, file)),
  );

  async function attempt(intent) {
    const { type, withoutPosition } = intent;
    const place = await findPlace(intent);
    if (!place) return undefined;
    const { sites = [] } = clock.status ?? {};
    const site = placeAmong(withoutPosition ? [] : sites, place);
    if (type === 'out' || !needsSelfie(clock.status ?? company, sites, site)) return send(type, place);
    const file = await takeSelfie(intent);
    return file ? sendWithSelfie(intent, file) : refuse(type, 'A selfie is needed to clock in here.');
  }

  async function attemptFrom({ standing, running }, intent) {
    const givesUpShift = intent.type === 'in' && standing === 'overnight';
    if (!givesUpShift || (await confirmGivingUp(running))) await attempt(intent);
  }

  // Another device may have clocked since this one last heard, and that must not cost anyone a shift.
  async function attemptIfInTurn(intent, problem) {
    const { type } = intent;
    const hasQueued = clock.queued.length > 0;
    const { data: status, isSuccess } = isOnline() && !hasQueued ? await refreshStatus() : {};
    if (!isSuccess) {
      const insist = {
        label: `${EVENT_TYPES[type].action} anyway`,
        onPress: () => run(type, () => attempt(intent)),
      };
      return refuseOutOfTurn(problem, hasQueued ? undefined : insist);
    }
    const present = clockNow(status.clock, [], Date.parse(status.clock.asOf), status.utcOffsetMinutes);
    const stillWrong = sequenceProblem(type, present.standing);
    return stillWrong ? refuseOutOfTurn(stillWrong) : attemptFrom(present, intent);
  }

  function begin(intent) {
    const problem = clock.isKnown && sequenceProblem(intent.type, clock.standing);
    return run(intent.type, () => (problem ? attemptIfInTurn(intent, problem) : attemptFrom(clock, intent)));
  }

  return {
    punch: (type) => begin({ type }),
    recordArrival: () => begin({ type: 'in', withoutPosition: true }),
    busyWith,
    error,
    camera,
  };
}
