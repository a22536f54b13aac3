import { Platform } from 'react-native';
import { fixNear, HEAD_OFFICE } from '../../../sample/attendance';
import createLocator from '../../services/location';
import { parseCoordinates } from '../../utils/attendance';
import { device, phone, resetPhone } from '../support/device';

describe('finding a position to clock with', () => {
  let locator;

  beforeEach(() => {
    jest.useFakeTimers();
    locator = createLocator();
  });

  afterEach(() => {
    locator.stop();
    resetPhone();
    jest.useRealTimers();
  });

  test('gives up after 15 s without a fix, and never falls back on an old one', async () => {
    device.setPosition(fixNear(HEAD_OFFICE, 0));
    locator.start();
    await jest.advanceTimersByTimeAsync(60_000);
    device.setPosition(null);

    const heard = jest.fn();
    locator.locate().then(heard);
    await jest.advanceTimersByTimeAsync(14_999);
    expect(heard).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(heard).toHaveBeenCalledWith({ fix: null, problem: 'no_fix' });
  });

  test('asks once, and after a refusal finds a permission given in Settings without asking', async () => {
    device.setPermissions({ location: false });
    expect(await locator.locate()).toEqual({ fix: null, problem: 'denied' });
    device.setPermissions({ location: true });
    locator.start({ mayAsk: false });
    await jest.advanceTimersByTimeAsync(0);
    expect(locator.getState()).toMatchObject({ fix: { accuracyM: 10 }, problem: null });
    expect(phone.locationPrompts).toBe(1);
  });

  test('leaves the receiver off when the screen is left while the phone is asking', async () => {
    await jest.advanceTimersByTimeAsync(0);
    const before = phone.locationWatches;
    locator.start();
    locator.stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(phone).toMatchObject({ locationPrompts: 1, locationWatches: before });
    expect(locator.getState().fix).toBeNull();
  });

  if (Platform.OS === 'ios') {
    test('passes over the place where iOS last saw the phone', async () => {
      device.setPosition({ ...fixNear(HEAD_OFFICE, 0), ageMs: 60_000 });
      const locating = locator.locate();
      await jest.advanceTimersByTimeAsync(1000);
      device.setPosition(fixNear(HEAD_OFFICE, 900));
      expect((await locating).fix).toMatchObject(fixNear(HEAD_OFFICE, 900));
    });
  }

  test('waits a moment for a vague fix to improve', async () => {
    device.setPosition(fixNear(HEAD_OFFICE, 0, 900));
    const locating = locator.locate();
    await jest.advanceTimersByTimeAsync(2000);
    device.setPosition(fixNear(HEAD_OFFICE, 0, 15));
    expect((await locating).fix.accuracyM).toBe(15);
  });
});

test.each([
  ['1.2903, 103.852', '1.2903', '103.852'],
  ['(−33.8688,151.2093)', '-33.8688', '151.2093'],
  ['33.8688° S, 70.5° W', '-33.8688', '-70.5'],
  ['48,8584; 2,2945', '48.8584', '2.2945'],
  ['48,8584, 2,2945', '48.8584', '2.2945'],
  ['1.2903\t103.852', '1.2903', '103.852'],
])('the pasted %s is read', (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({ lat, lng });
});

test.each(['1,2903', '1.2903', 'Head Office', `1°17'25"N 103°51'07"E`])(
  '%s is no pair of coordinates',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
