import { Appearance } from 'react-native';
import { expoSystemLook } from './systemLook';

jest.mock('expo-system-ui', () => ({}));
jest.mock('react-native', () => ({ Appearance: { setColorScheme: jest.fn() } }));

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s theme reaches React Native as "%s"', (choice, scheme) => {
  expoSystemLook.setScheme(choice);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(scheme);
});
