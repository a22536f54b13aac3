import { useState } from 'react';
import { takesDays } from '../../../core/leave/rules/days';
import { itemsOf, QueryView, Screen } from '../../components/common';
import NoLeaveYet from '../../components/Leave/NoLeaveYet';
import OpeningsEditor from '../../components/Leave/OpeningsEditor';
import { useLeaveTypesQuery } from '../../services/api/leave';

// Goes through the types that began mid-year, one after another.
function EachType({ types, onDone }) {
  const [typeId, setTypeId] = useState((types.find(({ needsOpening }) => needsOpening) ?? types[0]).id);
  const type = types.find(({ id }) => id === typeId) ?? types[0];
  const next = types.slice(types.indexOf(type) + 1).find(({ needsOpening }) => needsOpening);
  return (
    <OpeningsEditor
      key={type.id}
      type={type}
      types={types}
      onChooseType={setTypeId}
      onSaved={next ? () => setTypeId(next.id) : onDone}
    />
  );
}

export default function LeaveOpenings({ navigation }) {
  const query = useLeaveTypesQuery();
  const types = itemsOf(query.data).filter(takesDays);
  if (types.length > 0) return <EachType types={types} onDone={() => navigation.goBack()} />;
  return (
    <Screen width="form">
      <QueryView query={query}>{() => <NoLeaveYet />}</QueryView>
    </Screen>
  );
}
