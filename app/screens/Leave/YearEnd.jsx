import { useState } from 'react';
import { Grid, itemsOf, QueryList, Screen, SearchField, Text } from '../../components/common';
import NoLeaveYet from '../../components/Leave/NoLeaveYet';
import YearEndRow from '../../components/Leave/YearEndRow';
import YearOffsetPager from '../../components/Leave/YearOffsetPager';
import useYearOffset from '../../hooks/leave/useYearOffset';
import useDebounced from '../../hooks/useDebounced';
import { useLeaveTypesQuery, useYearEndInfiniteQuery } from '../../services/api/leave';
import { NOBODY_MATCHES } from '../../utils/leaveText';

export default function YearEnd() {
  const [yearOffset, setYearOffset] = useYearOffset();
  const [search, setSearch] = useState('');
  const query = useYearEndInfiniteQuery({ yearOffset, search: useDebounced(search) });
  const { data: types } = useLeaveTypesQuery();

  if (types?.length === 0) {
    return (
      <Screen>
        <NoLeaveYet />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} width="form">
      <Grid minWidth={260}>
        <YearOffsetPager
          offset={yearOffset}
          onChange={setYearOffset}
          shown={itemsOf(query.currentData).flatMap((person) => person.types)}
        />
        <SearchField label="Search people" value={search} onChange={setSearch} />
      </Grid>
      <QueryList
        query={query}
        header={
          <Text tone="secondary">
            A year ends by itself. Unused days carry over up to each type’s cap, and the rest are lost. Until
            then, these figures assume that no more leave is booked.
          </Text>
        }
        renderItem={(person) => <YearEndRow person={person} />}
        empty={NOBODY_MATCHES}
      />
    </Screen>
  );
}
