import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { inAgreementEditor, tapBlank } from '../../test/support/draftScreens';
import { meanwhile, tap, typeInto } from '../../test/support/screens';
import * as inputCard from '../screens/drafts/values/InputCard';

const RENT = 'Mevcut aylık kira';

afterEach(() => jest.restoreAllMocks());

/** Android asks the latest listener first, and stops at one that answers true. */
function androidBackButton() {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => meanwhile(() => [...listeners].reverse().some((listener) => listener()));
}

test('Android’s back button closes only the upper of two sheets', async () => {
  const pressBack = androidBackButton();
  await inAgreementEditor();
  for (const name of ['Konu: işlemler', /Metni düzenle/, 'Alan ekle']) await tap(name);

  await pressBack();

  expect(screen.getByLabelText('Madde metni')).toBeOnTheScreen();
});

test('a sheet that throws says so, and closes on its screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(inputCard, 'InputCard').mockImplementation(() => {
    throw new Error('broken');
  });
  await inAgreementEditor();

  await tapBlank(RENT);
  expect(screen.getByText(/^Bu bölüm gösterilemedi/)).toBeOnTheScreen();

  await tap('Kapat');
  expect(screen.getByRole('button', { name: 'Madde ekle' })).toBeOnTheScreen();
});

describe('a screen reader', () => {
  test('says which sheet has opened', async () => {
    await inAgreementEditor();

    await tapBlank(RENT);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(RENT);
  });

  test('says why it does not close', async () => {
    await inAgreementEditor();
    await tapBlank(RENT);
    await typeInto(RENT, '-5');

    await tap('Tamam');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Tutar eksi olamaz.');
  });
});
