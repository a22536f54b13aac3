import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { addDays, endOfMonth, isDate, startOfMonth, startOfWeek } from '../../../core/common/dates';
import { useTextScale } from '../../components/common';
import { useAbsenceCountsQuery, useAbsencesInfiniteQuery } from '../../services/api/leave';
import { useDepartmentsQuery, useRegionsQuery } from '../../services/api/terms';
import useCompanyTime from '../useCompanyTime';
import useLayout from '../useLayout';
import useSession from '../useSession';

// In a narrower window a month's days would be too small to read or press, so it shows a week.
const MONTH_FROM = 1240;
const PEOPLE_PER_PAGE = 20;

const SPANS = {
  week: { startOf: startOfWeek, endOf: (from) => addDays(from, 6) },
  month: { startOf: startOfMonth, endOf: endOfMonth },
};

/** What this person may look at, their default first. With an `employeeId`, an admin is looking at that person's team. */
function useScopes(employeeId) {
  const { employee, isAdmin, isApprover } = useSession();
  const { data: departments = [] } = useDepartmentsQuery(undefined, { skip: !isApprover });
  const { data: regions = [] } = useRegionsQuery(undefined, { skip: !isAdmin });
  const fixed = (scope, label) => ({ value: scope, label, scope });
  const ofGroups = (scope, groups) =>
    groups
      .filter(({ active, headId }) => active && (isAdmin || headId === employee.id))
      .map(({ id, name }) => ({ value: id, label: name, scope, groupId: id }));
  return [
    employeeId && fixed('team', 'Their team'),
    isAdmin && fixed('company', 'Everyone'),
    !employeeId && isApprover && fixed('reports', 'Your reports'),
    !employeeId && fixed('team', 'Your team'),
    ...ofGroups('department', departments),
    ...ofGroups('region', regions),
  ].filter(Boolean);
}

export default function useAwayGrid() {
  const navigation = useNavigation();
  const params = useRoute().params ?? {};
  const { today } = useCompanyTime();
  const { width } = useLayout();
  const unit = width >= MONTH_FROM * useTextScale() ? 'month' : 'week';
  const [picked, setPicked] = useState(null);

  const { employeeId, groupId } = params;
  const scopes = useScopes(employeeId);
  const scope = params.scope ?? scopes[0].scope;
  const from = SPANS[unit].startOf(isDate(params.date) ? params.date : today);
  const to = SPANS[unit].endOf(from);
  const awayOn = picked >= from && picked <= to ? picked : undefined;
  const awayOnly = scope !== 'team' && scope !== 'reports';

  const covered = { from, to, scope, groupId, employeeId };
  const counts = useAbsenceCountsQuery(covered);
  const rows = useAbsencesInfiniteQuery({ ...covered, awayOnly, awayOn, limit: PEOPLE_PER_PAGE });

  return {
    ...covered,
    today,
    unit,
    scopes,
    awayOn,
    awayOnly,
    counts,
    rows,
    showDate: (date) => navigation.setParams({ date }),
    toggleDay: (date) => setPicked(date === picked ? null : date),
    chooseScope(value) {
      const chosen = scopes.find((option) => option.value === value);
      navigation.setParams({ scope: chosen.scope, groupId: chosen.groupId });
    },
  };
}
