import { useState } from 'react';
import { takesDays } from '../../../core/leave/rules/days';
import { Button, Grid, itemsOf, QueryList, Screen, SearchField } from '../../components/common';
import EntitlementRow from '../../components/Leave/EntitlementRow';
import EntitlementSheet from '../../components/Leave/EntitlementSheet';
import GrantSheet from '../../components/Leave/GrantSheet';
import NoLeaveYet from '../../components/Leave/NoLeaveYet';
import YearOffsetPager from '../../components/Leave/YearOffsetPager';
import useYearOffset from '../../hooks/leave/useYearOffset';
import useDebounced from '../../hooks/useDebounced';
import { useEntitlementsInfiniteQuery, useLeaveTypesQuery } from '../../services/api/leave';
import { NOBODY_MATCHES } from '../../utils/leaveText';

export default function Entitlements() {
  const [yearOffset, setYearOffset] = useYearOffset();
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState(null);
  const [isGranting, setGranting] = useState(false);
  const query = useEntitlementsInfiniteQuery({ yearOffset, search: useDebounced(search) });
  const { data: types } = useLeaveTypesQuery();
  const grantable = itemsOf(types).filter(takesDays);

  if (types?.length === 0) {
    return (
      <Screen>
        <NoLeaveYet />
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      footer={
        grantable.length > 0 && <Button title="Grant days" icon="add" onPress={() => setGranting(true)} />
      }
    >
      <Grid minWidth={260}>
        <YearOffsetPager
          offset={yearOffset}
          onChange={setYearOffset}
          shown={itemsOf(query.currentData).flatMap(({ balances }) => balances)}
        />
        <SearchField label="Search people" value={search} onChange={setSearch} />
      </Grid>
      <QueryList
        query={query}
        renderItem={(person) => <EntitlementRow person={person} onEdit={setEditing} />}
        empty={NOBODY_MATCHES}
      />
      {!!editing && <EntitlementSheet {...editing} onClose={() => setEditing(null)} />}
      {isGranting && (
        <GrantSheet types={grantable} yearOffset={yearOffset} onClose={() => setGranting(false)} />
      )}
    </Screen>
  );
}
