import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { startTeam } from '../support/people';
import { save } from '../support/calls';
import { aCustomer } from '../support/samples';
import { createBackend } from './support/fixtures';
import { DateTimePickerAndroid } from './support/native/dateTimePicker';
import { renderApp } from './support/renderApp';

/** Confirms `date` in the open picker: a native dialog on Android, a sheet on iOS. */
async function confirmDate(date: Date) {
  if (Platform.OS === 'android') {
    const [{ onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    act(() => onValueChange({}, date));
  } else {
    fireEvent(await screen.findByTestId('native-date-picker'), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  }
}

test('the date picker opens the plan of the selected date', async () => {
  const backend = createBackend();
  const { admin } = await startTeam(backend);
  const customer = await save(admin, 'customers', aCustomer());
  await save(admin, 'plans', { date: '2030-03-01', customerId: customer.id });
  await renderApp(backend, admin.session);

  fireEvent.press(await screen.findByRole('tab', { name: 'Plan' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Choose a date' }));
  await confirmDate(new Date(2030, 2, 1));
  expect(await screen.findByTestId('plan-stop')).toHaveTextContent(customer.name, { exact: false });
});
