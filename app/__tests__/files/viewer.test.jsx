import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DocumentViewer, FileThumbnail } from '../../components/Files';
import { clearTemporaryFiles, saveDownload } from '../../services/files';
import { fetchFileLink } from '../../services/files/downloads';
import { device, pdf, phone, photo } from '../support';
import { startAsEmployee, temporaryNames } from './helpers';

let world;
beforeEach(async () => {
  world = await startAsEmployee();
});

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a PDF is shown, saved and printed, and leaves no copy on closing', async () => {
  const fileId = await world.employee.upload(pdf({ name: 'März 2031.pdf', text: 'Net pay' }));
  world.show(<DocumentViewer fileId={fileId} />);
  await screen.findByText('Net pay');

  await press('Save');
  await waitFor(() => expect(phone.shared).toMatchObject([{ name: 'März 2031.pdf' }]));
  await press('Print');
  await waitFor(() => expect(phone.printed).toEqual([{ uri: expect.stringMatching(/^file:/) }]));

  screen.unmount();
  await waitFor(() => expect(temporaryNames()).toEqual([]));
});

test('a protected PDF opens only with its password', async () => {
  const fileId = await world.employee.upload(pdf({ text: 'Net pay', password: '1990' }));
  world.show(<DocumentViewer fileId={fileId} />);

  fireEvent.changeText(await screen.findByLabelText('Document password'), '1991');
  await press('Open');
  expect(await screen.findByText(/did not open it/)).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Document password'), '1990');
  await press('Open');
  expect(await screen.findByText('Net pay')).toBeOnTheScreen();
});

test('a damaged PDF asks for no password, whatever its name', async () => {
  const fileId = await world.employee.upload(pdf({ name: 'Password policy.pdf', isDamaged: true }));
  world.show(<DocumentViewer fileId={fileId} />);
  expect(await screen.findByText(/The file is damaged/)).toBeOnTheScreen();
});

test('a share sheet that does not open says so, and opens on the next try', async () => {
  world.show(<DocumentViewer fileId={await world.employee.upload(pdf({ text: 'Net pay' }))} />);
  await screen.findByText('Net pay');
  device.failNext('shareAsync');
  await press('Save');
  expect(await screen.findByText(/could not be handed to another app/)).toBeOnTheScreen();
  await press('Save');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
});

test('a link that has expired is renewed', async () => {
  const fileId = await world.employee.upload(pdf({ text: 'Net pay' }));
  const expired = await fetchFileLink(fileId);
  world.setNow(new Date(Date.parse(expired.expiresAt) + 1000).toISOString());
  const fetchLink = jest.fn(() => fetchFileLink(fileId)).mockResolvedValueOnce(expired);

  world.show(<DocumentViewer fetchLink={fetchLink} />);
  expect(await screen.findByText('Net pay')).toBeOnTheScreen();
  expect(fetchLink).toHaveBeenCalledTimes(2);
});

test('a failed download says why, and can be tried again', async () => {
  const fileId = await world.employee.upload(pdf({ text: 'Net pay' }));
  world.fail(500, { route: `GET /files/${fileId}/content`, times: 1 });
  world.show(<DocumentViewer fileId={fileId} />);

  expect(await screen.findByText('Something went wrong on the server.')).toBeOnTheScreen();
  await press('Try again');
  expect(await screen.findByText('Net pay')).toBeOnTheScreen();
});

test('a thumbnail opens its picture to zoom, and that of a PDF downloads nothing', async () => {
  const [picture, letter] = [await world.employee.upload(photo()), await world.employee.upload(pdf())];
  world.show(
    <>
      <FileThumbnail fileId={letter} label="Letter" />
      <FileThumbnail fileId={picture} label="Receipt" />
    </>,
  );
  await press('Open Receipt');
  await press('Zoom in');
  expect(screen.getByLabelText('receipt.jpg')).toBeOnTheScreen();
  expect(world.countOf(`GET /files/${letter}/content`)).toBe(0);

  screen.unmount();
  await waitFor(() => expect(temporaryNames()).toEqual([]));
});

test('an export goes to the share sheet under its own name, and is swept', async () => {
  const { url } = await fetchFileLink(await world.employee.upload(pdf({ name: 'hours.pdf' })));
  await saveDownload({ url });
  expect(phone.shared).toMatchObject([{ name: 'hours.pdf' }]);
  clearTemporaryFiles();
  expect(temporaryNames()).toEqual([]);

  await expect(saveDownload({ url: '/employees' })).rejects.toMatchObject({ status: 403, code: 'forbidden' });
});
