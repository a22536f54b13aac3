import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { number, object, string } from 'yup';
import { Button, FormError, NumberField, Overlays, Text, TextField } from '../../components/common';
import useForm from '../../hooks/useForm';
import { toNumber } from '../../utils/numberText';

const schema = object({
  name: string().required('Enter a name.').min(2, 'Too short.'),
  days: number().required('Enter the days.'),
});

function Form({ onSubmit }) {
  const form = useForm({
    initialValues: { name: '', days: '' },
    schema,
    toBody: ({ name, days }) => ({ name, days: toNumber(days) }),
    onSubmit: (body, extras) => onSubmit(body, extras, form),
  });
  return (
    <>
      <TextField label="Name" {...form.field('name')} />
      <NumberField label="Days" {...form.field('days')} />
      <FormError error={form.error} />
      <Text>{form.dirty ? 'Unsaved' : 'Clean'}</Text>
      <Button title="Save" onPress={form.submit} />
      <Overlays />
    </>
  );
}

const fire = (label, ...event) =>
  act(async () => {
    fireEvent(screen.getByLabelText(label), ...event);
  });
const type = (label, text) => fire(label, 'changeText', text);
const save = () => fire('Save', 'press');

async function fillIn(onSubmit) {
  render(<Form onSubmit={onSubmit} />);
  await type('Name', 'Annual');
  await type('Days', '1,5');
}

test('shows a problem once its field is left or the form is submitted, and sends nothing', async () => {
  const onSubmit = jest.fn();
  render(<Form onSubmit={onSubmit} />);
  await type('Name', 'A');
  expect(screen.queryByText('Too short.')).toBeNull();

  await fire('Name', 'blur');
  await fire('Days', 'blur');
  expect(screen.getByText('Too short.')).toBeOnTheScreen();
  expect(screen.queryByText('Enter the days.')).toBeNull();

  await save();
  expect(screen.getByText('Enter the days.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('Enter sends the built body, and the typed text stays', async () => {
  const onSubmit = jest.fn();
  await fillIn(onSubmit);
  expect(screen.getByText('Unsaved')).toBeOnTheScreen();

  await fire('Days', 'submitEditing');
  expect(onSubmit.mock.calls[0][0]).toEqual({ name: 'Annual', days: 1.5 });
  expect(screen.getByLabelText('Days')).toHaveDisplayValue('1,5');
  expect(screen.getByText('Clean')).toBeOnTheScreen();
});

test("the server's refusal lands on its field, or in FormError when no field shows it", async () => {
  const fields = { days: 'Only 1 day is left.', year: 'That year is closed.' };
  await fillIn(jest.fn().mockRejectedValue({ status: 422, message: 'Invalid.', fields }));
  await save();
  expect(screen.getByLabelText('Days')).toHaveProp('accessibilityHint', fields.days);
  expect(screen.getByText(fields.year)).toBeOnTheScreen();

  await type('Days', '1');
  expect(screen.queryByText(fields.days)).toBeNull();
});

test('a retry keeps its idempotency key until the body changes', async () => {
  const onSubmit = jest.fn().mockRejectedValue({ status: 0, message: 'No connection.' });
  await fillIn(onSubmit);
  await save();
  expect(screen.getByText('No connection.')).toBeOnTheScreen();
  expect(screen.getByText('Unsaved')).toBeOnTheScreen();

  await save();
  await type('Days', '2');
  await save();
  const [first, retry, changed] = onSubmit.mock.calls.map(([, { idempotencyKey }]) => idempotencyKey);
  expect(retry).toBe(first);
  expect(changed).not.toBe(first);
});

test("a timeout's toast sends the same request again", async () => {
  const onSubmit = jest.fn().mockRejectedValueOnce({ status: 0, code: 'timeout', message: 'Too slow.' });
  await fillIn(onSubmit);
  await save();
  await fire('Retry', 'press');
  const [[, first], [, second]] = onSubmit.mock.calls;
  expect(second).toEqual({ ...first, unanswered: first.values });
  expect(screen.getByText('Clean')).toBeOnTheScreen();
});

test('a second press while saving does nothing', async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  await fillIn(onSubmit);
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  });
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('a form that resets itself on saving is empty and clean', async () => {
  await fillIn((body, extras, form) => form.reset());
  await save();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(screen.queryByText('Enter a name.')).toBeNull();
  expect(screen.getByText('Clean')).toBeOnTheScreen();
});
