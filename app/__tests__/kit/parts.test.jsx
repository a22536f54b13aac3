import { TZDate } from '@date-fns/tz';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { Platform } from 'react-native';
import {
  DateField,
  ListRow,
  MonthGrid,
  Overlays,
  QueryList,
  Screen,
  SelectField,
  Sheet,
  TimeField,
} from '../../components/common';
import { confirm } from '../../utils/confirm';

const show = (element) => {
  render(element);
  return act(async () => {});
};
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

describe('QueryList', () => {
  const data = { pages: [{ items: [{ id: 'a', name: 'Annual' }] }] };
  const showList = (query) =>
    show(
      <Screen scroll={false}>
        <QueryList
          query={query}
          empty={{ title: 'No leave yet' }}
          renderItem={({ name }) => <ListRow title={name} />}
        />
      </Screen>,
    );

  test("shows a skeleton, not the last filter's rows, while loading", async () => {
    await showList({ data, currentData: undefined, isFetching: true });
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    expect(screen.queryByText('Annual')).toBeNull();
  });

  test('shows its empty state', async () => {
    await showList({ currentData: { items: [] } });
    expect(screen.getByText('No leave yet')).toBeOnTheScreen();
  });

  test('keeps cached rows when a refresh fails, and offers a retry', async () => {
    const refetch = jest.fn();
    await showList({ currentData: data, isError: true, error: { status: 500, message: 'Failed.' }, refetch });
    expect(screen.getByText('Annual')).toBeOnTheScreen();
    await press('Try again');
    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('drops cached rows that the server now refuses', async () => {
    await showList({ currentData: data, isError: true, error: { status: 403, message: 'Admins only.' } });
    expect(screen.getByText('Admins only.')).toBeOnTheScreen();
    expect(screen.queryByText('Annual')).toBeNull();
  });
});

test('a question is asked once above an open sheet, and outlives it', async () => {
  const page = (visible) => (
    <>
      <Overlays />
      <Sheet visible={visible} title="Edit" />
    </>
  );
  await show(page(true));
  let answer;
  await act(async () => {
    answer = confirm({ title: 'Remove it?', confirmLabel: 'Remove' });
  });
  expect(screen.getAllByText('Remove it?')).toHaveLength(1);

  screen.rerender(page(false));
  await screen.findByText('Remove it?');
  await press('Remove');
  expect(await answer).toBe(true);
});

// As the native pickers do, it reckons in the zone that it is given, or else in the phone's.
const wallClockIn = ({ timeZoneName = 'Europe/Istanbul' }, ...parts) => new TZDate(...parts, timeZoneName);

test.each([
  [DateField, '1969-12-14', 'yyyy-MM-dd', [1969, 11, 15, 0, 0], '1969-12-15'],
  [DateField, '2027-01-04', 'yyyy-MM-dd', [2027, 0, 5, 23, 30], '2027-01-05'],
  [TimeField, '23:30', 'HH:mm', [2001, 0, 10, 9, 0], '09:00'],
])(
  'a picker opens on its value and reports what was picked (%#)',
  async (Moment, value, pattern, parts, picked) => {
    const onChange = jest.fn();
    const open = jest.spyOn(DateTimePickerAndroid, 'open');
    await show(<Moment label="Start" value={value} onChange={onChange} />);
    await press('Start');
    const picker =
      Platform.OS === 'android' ? open.mock.lastCall[0] : screen.UNSAFE_getByType('DateTimePicker').props;
    expect(format(wallClockIn(picker, picker.value), pattern)).toBe(value);

    act(() => picker.onValueChange({}, new Date(+wallClockIn(picker, ...parts))));
    if (Platform.OS === 'ios') await press('Done');
    expect(onChange).toHaveBeenCalledWith(picked);
  },
);

test("SelectField reports an option's own value", async () => {
  const onChange = jest.fn();
  await show(
    <SelectField label="Year" value="" options={[{ value: 2027, label: '2027' }]} onChange={onChange} />,
  );
  if (Platform.OS === 'ios') await press('Year');
  fireEvent(screen.UNSAFE_getByProps({ selectedValue: '' }), 'valueChange', '2027');
  expect(onChange).toHaveBeenCalledWith(2027);
});

test('MonthGrid names each day and pages over the new year', async () => {
  const [onSelect, onMonthChange] = [jest.fn(), jest.fn()];
  await show(<MonthGrid month="2027-01" onSelect={onSelect} onMonthChange={onMonthChange} />);
  await press('Sunday 31 January 2027');
  await press('Previous month');
  expect(onSelect).toHaveBeenCalledWith('2027-01-31');
  expect(onMonthChange).toHaveBeenCalledWith('2026-12');
});
