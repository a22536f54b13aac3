import createClockQueue, { CLOCK_QUEUE } from '../../services/offline/clockQueue';
import employeeStore from '../../services/offline/employeeStore';
import useSession from '../useSession';

// One for each person, since two would race each other to send.
const queues = new Map();

export default function useClockQueue() {
  const { id } = useSession().employee;
  if (!queues.has(id)) queues.set(id, createClockQueue(employeeStore(id, CLOCK_QUEUE)));
  return queues.get(id);
}
