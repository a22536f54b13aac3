import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { AttachmentField } from '../../components/Files';
import {
  discardAttachment,
  ensureUploaded,
  keepAttachment,
  recoverPhoto,
  takePhoto,
} from '../../services/files';
import PHOTO_KINDS from '../../services/files/photoKinds';
import { announceSignOut } from '../../services/session';
import { device, pdf, phone, photo } from '../support';
import { keptNames, startAsEmployee, temporaryNames } from './helpers';

let world;
beforeEach(async () => {
  world = await startAsEmployee();
});

function Field({ label = 'Receipt', onValue, ...props }) {
  const [value, setValue] = useState(null);
  const change = (next) => {
    setValue(next);
    onValue?.(next);
  };
  return <AttachmentField label={label} value={value} onChange={change} {...props} />;
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

function attach(source, file) {
  if (file) device.pickNext(file);
  press('Add receipt');
  press(source);
}

async function keptPhoto() {
  device.pickNext(photo());
  return keepAttachment(await takePhoto(), world.employee.id);
}

describe('photos', () => {
  test('a selfie comes from the front camera, at 1024 px and JPEG 0.7, and the original is deleted', async () => {
    device.pickNext(photo({ width: 3024, height: 4032 }));
    await takePhoto({ kind: 'selfie' });
    expect(phone.cameraShots).toMatchObject([{ cameraType: 'front' }]);
    expect(phone.savedPhotos).toEqual([{ width: 768, height: 1024, format: 'jpeg', compress: 0.7 }]);
    expect(temporaryNames()).toEqual(['Selfie.jpg']);
  });

  test('no photo is enlarged, and no selfie exceeds 1024 px', () => {
    const side = fc.integer({ min: 1, max: 12_000 });
    fc.assert(
      fc.property(side, side, (width, height) => {
        const selfie = PHOTO_KINDS.selfie.fit({ width, height });
        const receipt = PHOTO_KINDS.document.fit({ width, height });
        expect(Math.max(selfie.width, selfie.height)).toBe(Math.min(1024, Math.max(width, height)));
        expect(receipt.width).toBeLessThanOrEqual(width);
        expect(receipt.height).toBeLessThanOrEqual(height);
      }),
      { seed: 1 },
    );
  });

  test('a long till roll keeps its width', () => {
    expect(PHOTO_KINDS.document.fit({ width: 800, height: 5000 })).toEqual({ width: 800, height: 5000 });
  });
});

describe('ensureUploaded', () => {
  test('uploads once, however often it is asked', async () => {
    const attachment = await keptPhoto();
    const ids = await Promise.all([ensureUploaded(attachment), ensureUploaded(attachment)]);
    expect([ids[1], await ensureUploaded(attachment)]).toEqual([ids[0], ids[0]]);
    expect(world.countOf('POST /files')).toBe(1);
  });

  test('uploads again after the server has swept the file', async () => {
    const attachment = await keptPhoto();
    const sweptId = await ensureUploaded(attachment);
    await world.application.write({}, ({ db }) => db.deleteFrom('files').execute());

    const fileId = await ensureUploaded({ ...attachment, fileId: sweptId });
    expect(await world.employee.get(`/files/${fileId}/link`)).toMatchObject({ name: 'receipt.jpg' });
  });

  test('sends nothing after a sign-out, and keeps the photo for its owner', async () => {
    const upload = ensureUploaded(await keptPhoto());
    announceSignOut();
    await expect(upload).rejects.toMatchObject({ code: 'cancelled' });
    expect([world.countOf('POST /files'), keptNames()]).toEqual([0, ['receipt.jpg']]);
  });

  test('keeps the copy through a failure, until it is discarded', async () => {
    const attachment = await keptPhoto();
    world.fail('lostReply', { route: 'POST /files', times: 1 });
    await expect(ensureUploaded(attachment)).rejects.toMatchObject({ code: 'timeout' });
    await ensureUploaded(attachment);
    expect([keptNames(), temporaryNames()]).toEqual([['receipt.jpg'], []]);

    await discardAttachment(attachment);
    expect(keptNames()).toEqual([]);
    await expect(ensureUploaded(attachment)).rejects.toMatchObject({ code: 'file_missing' });
  });
});

describe('AttachmentField', () => {
  test('keeps a photo while offline, uploads it on reconnecting, and deletes it on removal', async () => {
    const onValue = jest.fn();
    device.setOnline(false);
    world.show(<Field onValue={onValue} />);
    attach('Take a photo', photo());
    expect(await screen.findByText(/Uploads when you are online/)).toBeOnTheScreen();

    await act(async () => device.setOnline(true));
    await screen.findByText('Attached');
    const [{ fileId }] = onValue.mock.lastCall;
    expect(await world.employee.get(`/files/${fileId}/link`)).toMatchObject({ mediaType: 'image/jpeg' });

    press('Remove Receipt');
    expect(onValue).toHaveBeenLastCalledWith(null);
    press('Undo removing Receipt');
    await screen.findByText('Attached');
    expect(keptNames()).toHaveLength(1);

    press('Remove Receipt');
    screen.unmount();
    await waitFor(() => expect(keptNames()).toEqual([]));
  });

  test('shows a failed upload, and retries it', async () => {
    world.fail(500, { route: 'POST /files', times: 1 });
    world.show(<Field />);
    attach(/Choose a file/, pdf({ name: 'Taxi #4 50%.pdf' }));
    await screen.findByText(/Not uploaded/);
    press('Retry uploading Receipt');
    expect(await screen.findByText('Attached')).toBeOnTheScreen();
    expect(screen.getByText('Taxi #4 50%.pdf')).toBeOnTheScreen();
  });

  test('refuses a file that is neither photo nor PDF, and keeps none of it', async () => {
    world.show(<Field />);
    attach(/Choose a file/, { name: 'notes.txt', mediaType: 'text/plain', bytes: Buffer.from('notes') });
    expect(await screen.findByText('Choose a photo or a PDF.')).toBeOnTheScreen();
    expect([keptNames(), temporaryNames()]).toEqual([[], []]);
  });

  test.each([
    ['Take a photo', 'launchCameraAsync'],
    ['Choose a photo', 'launchImageLibraryAsync'],
    [/^Choose a file/, 'getDocumentAsync'],
  ])('%s can fail, be cancelled and then work', async (source, call) => {
    const sourceIsFree = () =>
      waitFor(() => expect(screen.getByRole('button', { name: source })).toBeEnabled());
    world.show(<Field recoveryKey="item/1" />);
    device.failNext(call);
    attach(source);
    await screen.findByText(/could not take the photo or open the file/);
    await sourceIsFree();

    press(source);
    await sourceIsFree();
    expect(screen.queryByText(/could not take/)).toBeNull();
    expect([...keptNames(), ...temporaryNames()]).toEqual([]);
    expect(await AsyncStorage.getItem('photo-asked-by')).toBeNull();

    device.pickNext(photo());
    press(source);
    expect(await screen.findByRole('button', { name: 'Open Receipt' })).toBeOnTheScreen();
  });

  test('offers Settings when the camera is denied', async () => {
    device.setPermissions({ camera: false });
    world.show(<Field />);
    attach('Take a photo');
    fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(phone.cameraShots).toEqual([]);
  });

  test('saves the form before the camera opens; after a kill, Android gives the photo to the field that asked', async () => {
    const onBeforePick = jest.fn(() => expect(phone.cameraShots).toEqual([]));
    phone.picks.push(new Promise(() => {}));
    const killed = world.show(<Field recoveryKey="item/2" onBeforePick={onBeforePick} />);
    attach('Take a photo');
    await waitFor(() => expect(phone.cameraShots).toHaveLength(1));
    expect(onBeforePick).toHaveBeenCalled();
    killed.unmount();
    if (Platform.OS !== 'android') return;

    phone.pendingPhoto = photo({ name: 'lunch.jpg' });
    world.show(
      <>
        <Field label="First" recoveryKey="item/1" />
        <Field label="Second" recoveryKey="item/2" />
      </>,
    );
    expect(await screen.findByRole('button', { name: 'Open Second' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add first' })).toBeOnTheScreen();
    expect(await AsyncStorage.getItem('photo-asked-by')).toBeNull();
  });
});

if (Platform.OS === 'android') {
  describe('after Android has killed the app behind the camera', () => {
    beforeEach(async () => {
      phone.picks.push(new Promise(() => {}));
      takePhoto({ askedBy: 'eli/receipt' });
      await waitFor(() => expect(phone.cameraShots).toHaveLength(1));
    });

    test('a camera that was closed gives no photo', async () => {
      expect(await recoverPhoto({ askedBy: 'eli/receipt' })).toBeNull();
    });

    test('the photo comes back once, and to nobody else', async () => {
      phone.pendingPhoto = photo({ name: 'lunch.jpg' });
      expect(await recoverPhoto({ askedBy: 'mei/receipt' })).toBeNull();
      expect(await recoverPhoto({ askedBy: 'eli/receipt' })).toMatchObject({ name: 'lunch.jpg' });
      expect(await recoverPhoto({ askedBy: 'eli/receipt' })).toBeNull();
    });

    test('a photo that the system has since removed is reported', async () => {
      phone.pendingPhoto = photo();
      device.failNext('getPendingResultAsync');
      await expect(recoverPhoto({ askedBy: 'eli/receipt' })).rejects.toMatchObject({ code: 'not_picked' });
    });
  });
}
