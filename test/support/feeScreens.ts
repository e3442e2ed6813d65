import { screen } from '@testing-library/react-native';
import { fill, launch, tap } from './screens';
import type { TestServices } from './testServices';

/** Starts the app and opens the calculator's tab. */
export async function openCalculator(services?: TestServices) {
  const app = await launch(services);
  await tap('Ücret');
  return app;
}

export async function calculateFor(agreedAmount: string, services?: TestServices) {
  const app = await openCalculator(services);
  await fill('Anlaşılan tutar', agreedAmount);
  return app;
}

/** The header's total, or what stands in its place. */
export function shownTotal(): string {
  return screen.getByLabelText('Tahsil edilecek toplam').props['aria-valuetext'];
}

export function expectToPay(name: string, amount: string) {
  expect(screen.getByLabelText(`${name} makbuzu`)).toHaveAccessibilityValue({ text: `Ödeyeceği ${amount}` });
}

/** Does something in "Diğer seçenekler", and comes back. */
export async function inRareOptions(change: () => Promise<void>) {
  await tap(/Diğer seçenekler/);
  await change();
  await tap('Hesaba dön');
}
