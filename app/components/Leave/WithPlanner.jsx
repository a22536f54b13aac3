import { offeredTypes } from '../../hooks/leave/useRequestForm';
import { useRequestPlannerQuery } from '../../services/api/leave';
import { QueryView, Screen, SkeletonRows } from '../common';
import NoLeaveYet from './NoLeaveYet';

// Calls `children(planner)` once there is a leave type to ask for. Offline, the last planner seen serves.
export default function WithPlanner({ employeeId, isWaiting = false, children }) {
  const query = useRequestPlannerQuery({ employeeId });
  const planner = query.currentData;
  if (planner && !isWaiting && offeredTypes(planner).length > 0) return children(planner);
  return (
    <Screen width="form">
      <QueryView query={query}>{() => (isWaiting ? <SkeletonRows /> : <NoLeaveYet />)}</QueryView>
    </Screen>
  );
}
