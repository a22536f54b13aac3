import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { itemsOf } from '../../components/common';
import {
  useAddHolidaysMutation,
  useHolidayPlacesQuery,
  useHolidaysQuery,
  useHolidaySuggestionsQuery,
} from '../../services/api/leave';
import { plural } from '../../utils/format';
import useAction from '../useAction';
import useYearParam from './useYearParam';

const toOptions = (places) => itemsOf(places).map(({ code, name }) => ({ value: code, label: name }));

export default function usePublicHolidays() {
  const navigation = useNavigation();
  const [year, setYear] = useYearParam();
  const [{ country, region }, setPlace] = useState({ country: '', region: '' });
  const [ticks, setTicks] = useState({});
  const [add] = useAddHolidaysMutation();

  const countries = useHolidayPlacesQuery();
  const regions = useHolidayPlacesQuery({ country }, { skip: !country });
  const suggestions = useHolidaySuggestionsQuery({ country, region, year }, { skip: !country });
  const existing = new Set(itemsOf(useHolidaysQuery({ year }).currentData).map(({ date }) => date));

  const rows = itemsOf(suggestions.currentData).map(({ date, name, suggested }) => {
    const key = `${date} ${name}`;
    const isAdded = existing.has(date);
    const toggle = (value) => setTicks({ ...ticks, [key]: value });
    return { key, date, name, suggested, isAdded, isTicked: !isAdded && (ticks[key] ?? suggested), toggle };
  });
  const holidays = rows.filter(({ isTicked }) => isTicked).map(({ date, name }) => ({ date, name }));

  const adding = useAction({
    send: () => add({ holidays }).unwrap(),
    done() {
      navigation.popTo('Holidays', { year });
      return { title: `${plural(holidays.length, 'holiday')} added` };
    },
    failure: 'The holidays were not added',
  });

  return {
    year,
    setYear,
    countries,
    countryField: {
      options: toOptions(countries.data),
      value: country,
      onChange: (code) => setPlace({ country: code, region: '' }),
    },
    regionField: {
      options: toOptions(regions.currentData),
      value: region,
      onChange: (code) => setPlace({ country, region: code }),
    },
    suggestions,
    rows,
    saveButton: {
      title: `Add ${plural(holidays.length, 'holiday')}`,
      disabled: holidays.length === 0,
      loading: adding.isRunning,
      onPress: adding.run,
    },
  };
}
