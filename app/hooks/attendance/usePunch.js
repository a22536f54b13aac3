import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';
import { accuracyProblem, needsSelfie, placeAmong } from '../../../core/attendance/rules/geofence';
import { SEQUENCE_PROBLEMS, sequenceProblem } from '../../../core/attendance/rules/sequence';
import { isOnline } from '../../services/connectivity';
import { clockNow, describePlace, EVENT_TYPES } from '../../utils/attendance';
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

/** `punch(type)` clocks in or out. `busyWith` is the type under way, and `error` why the last one was not made. */
export default function usePunch({ clock, position, refreshStatus }) {
  const { company } = useSession();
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

  const takeSelfie = useSelfie(async (event, photo) => report(event.type, await queue.add(event, photo)));

  async function attempt(type) {
    const { fix } = await position.locate();
    if (!fix || accuracyProblem(fix.accuracyM)) {
      refuse(type, fix ? accuracyProblem(fix.accuracyM) : 'Your position could not be read.');
      return;
    }
    const { sites = [], clockOffsetMs } = clock.status ?? {};
    const event = { id: newId(), type, deviceTime: new Date().toISOString(), clockOffsetMs, ...fix };
    const wantsSelfie = type === 'in' && needsSelfie(clock.status ?? company, sites, placeAmong(sites, fix));
    const photo = wantsSelfie ? await takeSelfie(event) : null;
    if (wantsSelfie && !photo) refuse(type, 'A selfie is needed to clock in here.');
    else report(type, await queue.add(event, photo));
  }

  async function run(type, work) {
    if (isBusy.current) return;
    isBusy.current = true;
    setBusyWith(type);
    setError(null);
    try {
      await work(type);
    } catch (failure) {
      refuse(type);
      setError(failure);
    } finally {
      isBusy.current = false;
      setBusyWith(null);
    }
  }

  // Another device may have clocked since this one last heard, and that must not cost anyone a shift.
  async function attemptIfInTurn(type, problem) {
    const hasQueued = clock.queued.length > 0;
    const { data: status, isSuccess } = isOnline() && !hasQueued ? await refreshStatus() : {};
    if (!isSuccess) {
      const insist = { label: `${EVENT_TYPES[type].action} anyway`, onPress: () => run(type, attempt) };
      return refuseOutOfTurn(problem, hasQueued ? undefined : insist);
    }
    const { standing } = clockNow(status.clock, [], Date.parse(status.clock.asOf), status.utcOffsetMinutes);
    const stillWrong = sequenceProblem(type, standing);
    return stillWrong ? refuseOutOfTurn(stillWrong) : attempt(type);
  }

  function punch(type) {
    const problem = clock.isKnown && sequenceProblem(type, clock.standing);
    return run(type, problem ? () => attemptIfInTurn(type, problem) : attempt);
  }

  return { punch, busyWith, error };
}
