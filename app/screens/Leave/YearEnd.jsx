import { monthOf, yearOf } from '../../../core/common/dates';
import { Banner, Button, itemsOf, QueryList, Screen, Text } from '../../components/common';
import NoLeaveYet from '../../components/Leave/NoLeaveYet';
import YearEndRow from '../../components/Leave/YearEndRow';
import YearPager from '../../components/Leave/YearPager';
import useYearEnd from '../../hooks/leave/useYearEnd';
import useSession from '../../hooks/useSession';
import { useLeaveTypesQuery } from '../../services/api/leave';
import { formatMonth } from '../../utils/format';

export default function YearEnd() {
  const { year, setYear, thisYear, query, isRunning, run } = useYearEnd();
  const { createdAt } = useSession().company;
  const { data: types } = useLeaveTypesQuery();
  const plans = itemsOf(query.currentData).flatMap((person) => person.types);
  const isClosed = plans.length > 0 && plans.every(({ isDone }) => isDone);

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
      width="form"
      footer={<Button title={`Carry over into ${year + 1}`} loading={isRunning} onPress={run} />}
    >
      <YearPager year={year} onChange={setYear} last={thisYear} title={`Closing ${year}`} />
      <QueryList
        query={query}
        header={
          <>
            <Text tone="secondary">
              {isClosed ? `${year} is closed.` : 'This is a preview.'} Unused days carry up to each type’s
              cap, and later changes to {year} keep the carried figure right. Days granted for {year + 1} are
              set under Entitlements.
            </Text>
            {!isClosed && year <= yearOf(createdAt) && (
              <Banner
                tone="warning"
                title={`You started here in ${formatMonth(monthOf(createdAt))}`}
                message="Leave taken before then counts as unused, unless you have recorded it or adjusted the balance."
              />
            )}
          </>
        }
        renderItem={(person) => <YearEndRow person={person} />}
        empty={{ title: 'Nobody is on the staff' }}
      />
    </Screen>
  );
}
