import { useDepartmentsQuery, useRegionsQuery } from '../../services/api/terms';

/** The regions and departments to choose among: those in use, and retired ones that are among `chosenIds`. */
export default function useGroupOptions(chosenIds = []) {
  const optionsOf = ({ data = [] }) =>
    data
      .filter(({ id, active }) => active || chosenIds.includes(id))
      .map(({ id, name }) => ({ value: id, label: name }));
  return { regions: optionsOf(useRegionsQuery()), departments: optionsOf(useDepartmentsQuery()) };
}
