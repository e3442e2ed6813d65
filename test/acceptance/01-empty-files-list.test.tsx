import { screen } from '@testing-library/react-native';
import { launch } from '../support/screens';

test('a new install opens on an empty list with a way to create a file', async () => {
  await launch();

  expect(screen.getByText('Henüz dosya yok')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Dosya oluştur' })).toBeOnTheScreen();
});

test('a new install asks nobody to sign in', async () => {
  await launch();

  expect(screen.queryByText(/giriş yap|oturum aç|şifre|üye ol/i)).toBeNull();
});
