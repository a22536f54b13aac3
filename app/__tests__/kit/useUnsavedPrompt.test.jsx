import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Overlays, Screen, TextField } from '../../components/common';
import useForm from '../../hooks/useForm';
import useUnsavedPrompt from '../../hooks/useUnsavedPrompt';

const { Navigator, Screen: Route } = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const goBack = () => act(async () => navigation.goBack());
const shownRoute = () => navigation.getCurrentRoute().name;

function List() {
  return <Screen />;
}

function Form() {
  const form = useForm({ initialValues: { reason: '' }, onSubmit: () => navigation.goBack() });
  useUnsavedPrompt(form);
  return (
    <Screen footer={<Button title="Save" onPress={form.submit} />}>
      <TextField label="Reason" {...form.field('reason')} />
    </Screen>
  );
}

beforeEach(async () => {
  render(
    <NavigationContainer ref={navigation}>
      <Navigator>
        <Route name="List" component={List} />
        <Route name="Form" component={Form} />
      </Navigator>
      <Overlays />
    </NavigationContainer>,
  );
  await act(async () => navigation.navigate('Form'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Reason'), 'Wedding'));
});

test('going back with unsaved typing asks first', async () => {
  await goBack();
  await press('Keep editing');
  expect(shownRoute()).toBe('Form');

  await goBack();
  await press('Discard');
  expect(shownRoute()).toBe('List');
});

test('saving leaves without a question', async () => {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await act(async () => {});
  expect(shownRoute()).toBe('List');
});
