import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Modal, Platform, ScrollView, TextInput, View } from 'react-native';
import { Screen, SelectField, Sheet, Text } from '../../components/common';
import { fileFromBytes } from '../../services/files/deviceFiles';
import watchNetwork from '../../services/network';
import { confirm } from '../../utils/confirm';
import { phone } from '../support/device';

const onIos = Platform.OS === 'ios';
const sheet = (title) => (
  <View>
    <Sheet visible key={title} title={title}>
      <Text>{`Inside ${title}`}</Text>
    </Sheet>
  </View>
);

afterEach(() => jest.restoreAllMocks());

describe('sheets', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
  const settle = () => act(async () => jest.advanceTimersByTime(1000));

  test('on iOS a question shares the modal of the sheet beneath it', async () => {
    render(sheet('one'));
    await settle();
    await act(async () => {
      confirm({ title: 'Discard it?' });
    });
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(onIos ? 1 : 2);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Not now' })));
    expect(screen.getByText('Inside one')).toBeOnTheScreen();
  });

  test('on iOS a sheet waits for the one that it replaces to leave', async () => {
    render(sheet('one'));
    await settle();
    screen.rerender(sheet('two'));
    expect(screen.queryAllByText('Inside two')).toHaveLength(onIos ? 0 : 1);
    await settle();
    expect(screen.getByText('Inside two')).toBeOnTheScreen();
  });
});

describe('a form 600 points high', () => {
  const layOut = (height) =>
    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
  const at = (top) => (content, report) => report(0, top, 390, 80);
  let pointOut;

  beforeEach(async () => {
    const register = (show) => {
      pointOut = show;
    };
    render(
      <Screen>
        <SelectField label="Type" options={[]} register={register} />
      </Screen>,
    );
    await act(async () => layOut(600));
    ScrollView.prototype.scrollTo.mockClear();
  });

  test.each([
    [100, []],
    [900, [[{ y: 412 }]]],
  ])('scrolls to a picker at fault at %i only if it is out of sight', (top, scrolls) => {
    View.prototype.measureLayout.mockImplementationOnce(at(top));
    pointOut();
    expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(scrolls);
  });

  test('keeps the focused field above the keyboard', () => {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({ measureLayout: at(400) });
    layOut(300);
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 212 });
  });
});

test('a network that came back in the background is noticed on return', () => {
  const onAppState = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  phone.online = false;
  const stop = watchNetwork(listener);
  phone.online = true;
  onAppState.mock.lastCall[1]('active');
  stop();
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a name that a phone would misread changes on disk only', () => {
  const name = 'Taxi [1] 09:30 | 10%.pdf';
  const file = fileFromBytes(new Uint8Array(1), { name });
  expect(decodeURIComponent(file.uri)).toMatch(/\/Taxi _1_ 09_30 _ 10_\.pdf$/);
  expect(file.name).toBe(name);
});
