import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { needsSelfie, placeAmong } from '../../../core/attendance/rules/geofence';
import { startOfWeek } from '../../../core/common/dates';
import { itemsOf } from '../../components/common';
import {
  useClockEventsInfiniteQuery,
  useClockStatusQuery,
  useTimesheetQuery,
} from '../../services/api/attendance';
import { correctionOfFailed } from '../../utils/attendance';
import withQueuedHours from '../../utils/queuedHours';
import useRefreshInView from '../useRefreshInView';
import useSession from '../useSession';
import useClock from './useClock';
import useClockQueue from './useClockQueue';
import usePosition from './usePosition';
import usePunch from './usePunch';

const momentOf = ({ date, time }) => `${date} ${time}`;

/** The server's events and the device's own, newest first. */
function mergeEvents(stored, local) {
  const unsent = local.filter((event) => !stored.some(({ id }) => id === event.id)).reverse();
  return [...unsent, ...stored].sort((one, other) => momentOf(other).localeCompare(momentOf(one)));
}

export default function useAttendance() {
  const navigation = useNavigation();
  const { company } = useSession();
  const statusQuery = useClockStatusQuery();
  const clock = useClock();
  const history = useClockEventsInfiniteQuery();
  const week = useTimesheetQuery({ week: startOfWeek(clock.today) });
  const position = usePosition();
  const queue = useClockQueue();
  useRefreshInView(statusQuery);
  useRefreshInView(week);

  const { sites } = clock.status ?? {};
  const settings = clock.status ?? company;
  const place = sites && position.fix && placeAmong(sites, position.fix);
  const { localEvents } = clock;
  const { data: stored } = history;
  const events = useMemo(() => mergeEvents(itemsOf(stored), localEvents), [stored, localEvents]);
  const correct = (params) => navigation.navigate('TimeCorrectionForm', params);

  return {
    ...usePunch({ clock, position, refreshStatus: statusQuery.refetch }),
    clock,
    position,
    place,
    history,
    events,
    queue,
    correct,
    week: withQueuedHours(week.currentData, clock.queued),
    isLoading: !clock.isKnown && statusQuery.isFetching,
    showServerTime: settings.showServerTime,
    wantsSelfie:
      clock.standing !== 'in' && (place ? needsSelfie(settings, sites, place) : settings.selfieRequired),
    correctFailed: (event) => correct(correctionOfFailed(event, events)),
    refresh: () => Promise.all([queue.sync(), statusQuery.refetch(), history.refetch(), week.refetch()]),
  };
}
