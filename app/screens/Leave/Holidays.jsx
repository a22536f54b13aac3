import { useState } from 'react';
import { Button, Grid, IconButton, ListRow, QueryList, Screen } from '../../components/common';
import DateTile from '../../components/Leave/DateTile';
import HolidaySheet from '../../components/Leave/HolidaySheet';
import RecountNotice from '../../components/Leave/RecountNotice';
import YearPager from '../../components/Leave/YearPager';
import useYearParam from '../../hooks/leave/useYearParam';
import useGroups from '../../hooks/terms/useGroups';
import useAction from '../../hooks/useAction';
import { useHolidaysQuery, useRemoveHolidayMutation } from '../../services/api/leave';
import { dotted, formatLongDate } from '../../utils/format';
import { HOLIDAY_PARTS } from '../../utils/terms';

export default function Holidays({ navigation }) {
  const [year, setYear] = useYearParam();
  const [opened, setOpened] = useState(null);
  const { nameOf } = useGroups();
  const query = useHolidaysQuery({ year });
  const [remove] = useRemoveHolidayMutation();
  const load = () => navigation.navigate('PublicHolidays', { year });

  const removal = useAction({
    question: ({ name, date }) => ({
      title: `Remove ${name}?`,
      message: `${formatLongDate(date)} will count as leave in new requests.`,
      confirmLabel: 'Remove',
      tone: 'danger',
    }),
    send: ({ id }) => remove({ id }).unwrap(),
    failure: 'The holiday was not removed',
  });

  const showSaved = (itsYear) => {
    setOpened(null);
    setYear(itsYear);
  };

  return (
    <Screen
      width="form"
      onRefresh={query.refetch}
      footer={
        <Grid>
          <Button title="Public holidays" variant="outline" icon="globe-outline" onPress={load} />
          <Button title="Add holiday" icon="add" onPress={() => setOpened({})} />
        </Grid>
      }
    >
      <YearPager year={year} onChange={setYear} />
      <RecountNotice />
      <QueryList
        query={query}
        renderItem={(holiday) => (
          <ListRow
            leading={<DateTile date={holiday.date} tone="info" />}
            title={holiday.name}
            subtitle={dotted([
              formatLongDate(holiday.date),
              HOLIDAY_PARTS[holiday.part],
              holiday.regionIds?.map(nameOf).join(', '),
            ])}
            onPress={() => setOpened({ id: holiday.id })}
            actions={
              <IconButton
                icon="trash-outline"
                label={`Remove ${holiday.name}`}
                onPress={() => removal.run(holiday)}
              />
            }
          />
        )}
        empty={{
          icon: 'sunny-outline',
          title: `No holidays in ${year}`,
          message: 'Holidays are not counted as leave.',
          action: { title: 'Load them for your country', onPress: load },
        }}
      />
      {!!opened && (
        <HolidaySheet
          holiday={query.data?.find(({ id }) => id === opened.id)}
          onSaved={showSaved}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
