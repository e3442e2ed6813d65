import { systemTextSharing } from './textSharing';

jest.mock('react-native', () => ({ Platform: { OS: 'android' }, Share: { share: async () => ({}) } }));

test('sharing is not over while Android is still opening its sheet', async () => {
  jest.useFakeTimers();
  const isOver = jest.fn();

  systemTextSharing.share('Ücret dökümü', '6.000,00 TL').then(isOver);
  await jest.advanceTimersByTimeAsync(1000);

  expect(isOver).not.toHaveBeenCalled();
});
