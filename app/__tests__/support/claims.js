import { fireEvent, screen } from '@testing-library/react-native';

export async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export async function startClaim(templateName) {
  await press('New claim');
  await press(new RegExp(templateName));
  await screen.findByText('Save draft');
}

export async function attachPhoto(app, picture) {
  app.pickNext(picture);
  await press('Add receipt');
  await press(/Take a photo/);
  await screen.findByLabelText('Remove Receipt');
}
