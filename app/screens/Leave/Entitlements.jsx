import { useState } from 'react';
import { takesDays } from '../../../core/leave/rules/days';
import { Button, Grid, itemsOf, QueryList, Screen, SearchField } from '../../components/common';
import EntitlementRow from '../../components/Leave/EntitlementRow';
import EntitlementSheet from '../../components/Leave/EntitlementSheet';
import GrantSheet from '../../components/Leave/GrantSheet';
import NoLeaveYet from '../../components/Leave/NoLeaveYet';
import YearPager from '../../components/Leave/YearPager';
import useYearParam from '../../hooks/leave/useYearParam';
import useDebounced from '../../hooks/useDebounced';
import { useEntitlementsInfiniteQuery, useLeaveTypesQuery } from '../../services/api/leave';

export default function Entitlements() {
  const [year, setYear] = useYearParam();
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState(null);
  const [isGranting, setGranting] = useState(false);
  const query = useEntitlementsInfiniteQuery({ year, search: useDebounced(search) });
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
        <YearPager year={year} onChange={setYear} />
        <SearchField label="Search people" value={search} onChange={setSearch} />
      </Grid>
      <QueryList
        query={query}
        renderItem={(person) => <EntitlementRow person={person} onEdit={setEditing} />}
        empty={{
          icon: 'search-outline',
          title: 'Nobody matches',
          message: 'Try a name, email or employee number.',
        }}
      />
      {!!editing && <EntitlementSheet {...editing} onClose={() => setEditing(null)} />}
      {isGranting && <GrantSheet types={grantable} year={year} onClose={() => setGranting(false)} />}
    </Screen>
  );
}
