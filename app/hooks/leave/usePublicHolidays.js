import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { itemsOf } from '../../components/common';
import {
  useAddHolidaysMutation,
  useHolidayPlacesQuery,
  useHolidaysQuery,
  useHolidaySuggestionsQuery,
} from '../../services/api/leave';
import { useRegionsQuery } from '../../services/api/terms';
import { plural } from '../../utils/format';
import useAction from '../useAction';
import useYearParam from './useYearParam';

const toOptions = (places) => itemsOf(places).map(({ code, name }) => ({ value: code, label: name }));

export default function usePublicHolidays() {
  const navigation = useNavigation();
  const [year, setYear] = useYearParam();
  const [{ country, region }, setPlace] = useState({ country: '', region: '' });
  const [regionId, setRegionId] = useState('');
  const [ticks, setTicks] = useState({});
  const [add] = useAddHolidaysMutation();

  const countries = useHolidayPlacesQuery();
  const regions = useHolidayPlacesQuery({ country }, { skip: !country });
  const suggestions = useHolidaySuggestionsQuery({ country, region, year }, { skip: !country });
  const { data: ownRegions = [] } = useRegionsQuery();
  const existing = itemsOf(useHolidaysQuery({ year }).currentData)
    .filter(({ regionIds = [] }) => regionIds.length === 0 || regionIds.includes(regionId))
    .map(({ date }) => date);

  const rows = itemsOf(suggestions.currentData).map((holiday) => {
    const { date, name, suggested } = holiday;
    const key = `${date} ${name}`;
    const isAdded = existing.includes(date);
    const toggle = (value) => setTicks({ ...ticks, [key]: value });
    return { ...holiday, key, isAdded, isTicked: !isAdded && (ticks[key] ?? suggested), toggle };
  });
  const holidays = rows
    .filter(({ isTicked }) => isTicked)
    .map(({ date, name, part }) => ({ date, name, part, regionIds: regionId ? [regionId] : [] }));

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
    audienceField: { groups: ownRegions, value: regionId, onChange: setRegionId },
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
