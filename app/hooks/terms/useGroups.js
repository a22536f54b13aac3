import { useDepartmentsQuery, useRegionsQuery, useSchedulesQuery } from '../../services/api/terms';

/** The company's regions, departments and schedules by the field that names one, and `nameOf(id)` for any of them. */
export default function useGroups() {
  const byField = {
    regionId: useRegionsQuery().data ?? [],
    departmentId: useDepartmentsQuery().data ?? [],
    scheduleId: useSchedulesQuery().data ?? [],
  };
  const names = new Map(Object.values(byField).flatMap((groups) => groups.map(({ id, name }) => [id, name])));
  return { ...byField, nameOf: (id) => names.get(id) };
}
