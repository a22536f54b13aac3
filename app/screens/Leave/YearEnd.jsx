import { Button, FormError, QueryList, Screen, Text } from '../../components/common';
import YearEndRow from '../../components/Leave/YearEndRow';
import YearPager from '../../components/Leave/YearPager';
import useYearEnd from '../../hooks/leave/useYearEnd';

export default function YearEnd() {
  const { year, setYear, thisYear, query, error, isRunning, run } = useYearEnd();
  return (
    <Screen
      scroll={false}
      width="form"
      footer={
        <>
          <FormError error={error} />
          <Button title={`Carry over into ${year + 1}`} loading={isRunning} onPress={run} />
        </>
      }
    >
      <YearPager year={year} onChange={setYear} last={thisYear} title={`Closing ${year}`} />
      <QueryList
        query={query}
        header={
          <Text tone="secondary">
            This is a preview. Unused days carry up to each type’s cap, and later changes to {year} keep the
            carried figure right.
          </Text>
        }
        renderItem={(person) => <YearEndRow person={person} />}
        empty={{ title: 'Nobody is on the staff' }}
      />
    </Screen>
  );
}
