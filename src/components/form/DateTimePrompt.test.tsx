import DateTimePicker from '@react-native-community/datetimepicker';
import { screen } from '@testing-library/react-native';
import { launch, meanwhile, tap, typeInto, wait } from '../../../test/support/screens';
import { givenFile, givenSession, openTestApp } from '../../../test/support/testApp';
import { DATE_PICKERS } from '../../services/datePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

/** Android's dialog has been open while the session behind it was autosaved. */
async function inDialogThroughAnAutosave() {
  DateTimePicker.mockClear();
  const phone = await openTestApp();
  await givenSession(phone, { fileId: (await givenFile(phone)).id, day: '2027-01-12' });
  await launch({ ...phone.services, datePicker: DATE_PICKERS.android });
  await tap(/2027\/41/);
  await tap(/^12 Ocak/);
  await typeInto('Süre', '90');
  await tap('Tarih');
  await wait(4000);
}

test('an autosave does not turn Android’s open dialog back to the old day', async () => {
  await inDialogThroughAnAutosave();

  expect(DateTimePicker).toHaveBeenCalledTimes(1);
});

test('the day that is then chosen reaches its field', async () => {
  await inDialogThroughAnAutosave();

  await meanwhile(() => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 19)));

  expect(screen.getByText('19.01.2027')).toBeOnTheScreen();
});
