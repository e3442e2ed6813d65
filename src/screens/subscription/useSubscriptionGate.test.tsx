import { screen } from '@testing-library/react-native';
import { importFile, launchAtAgreement } from '../../../test/support/previewScreen';
import { chooseOutcome, openPicker } from '../../../test/support/recordSteps';
import { meanwhile, tap } from '../../../test/support/screens';
import { openMonthlySubscribersApp, openUnsubscribedApp } from '../../../test/support/subscription';
import { launchAtDraft, paywall } from '../../../test/support/subscriptionScreens';
import { phoneWithAgreement, udfSaying } from '../../../test/support/versions';
import { listVersions } from '../../db/documentVersions';
import { toDate } from '../../domain/day';
import { refreshEntitlement } from '../../stores/subscription/entitlementStore';

const lastCheck = () => screen.queryByText('Son kontrol');

function endSubscription(app) {
  app.services.billing.switches.expired = true;
  return refreshEntitlement(app);
}

describe('in the picker', () => {
  test('choosing a new document leads to the Paywall', async () => {
    await openPicker({ arrange: endSubscription });

    await tap(/^Anlaşma Belgesi/);

    expect(paywall()).toBeOnTheScreen();
  });

  test('closing the Paywall begins no draft', async () => {
    await openPicker({ arrange: endSubscription });
    await tap(/^Anlaşma Belgesi/);

    await tap('Kapat');
    await tap('Geri');

    expect(screen.queryByText('Anlaşma Belgesi')).not.toBeOnTheScreen();
  });

  test('a buyer goes on to the draft without being asked for the outcome again', async () => {
    await openPicker({ arrange: endSubscription });
    await chooseOutcome('Anlaşma');

    await tap('Abone ol');

    expect(await screen.findByRole('button', { name: 'Oluştur' })).toBeOnTheScreen();
  });
});

describe('in a draft', () => {
  test('a buyer goes on to the last check without tapping Generate again', async () => {
    await launchAtDraft(await openUnsubscribedApp());
    await tap('Oluştur');

    await tap('Abone ol');

    expect(lastCheck()).toBeOnTheScreen();
  });

  test('closing the Paywall does not let the next Generate through', async () => {
    await launchAtDraft(await openUnsubscribedApp());
    await tap('Oluştur');
    await tap('Kapat');

    await tap('Oluştur');

    expect(paywall()).toBeOnTheScreen();
  });

  test('a subscription that ends during the last check generates nothing', async () => {
    const { app, document } = await launchAtDraft(await openMonthlySubscribersApp());
    await tap('Oluştur');
    await meanwhile(() => endSubscription(app));

    await tap('Yine de oluştur');

    expect(paywall()).toBeOnTheScreen();
    expect(await listVersions(app.db, document.id)).toEqual([]);
  });

  test('Generate does not wait for a slow store', async () => {
    const phone = await openMonthlySubscribersApp();
    phone.services.billing.switches.slow = true;
    await launchAtDraft(phone);

    await tap('Oluştur');

    expect(lastCheck()).toBeOnTheScreen();
  });
});

test('invitation letters wait at the Paywall, and are written once a plan is bought', async () => {
  const { app } = await openPicker({ allCame: false });
  await tap(/^Davet Mektubu/);
  await meanwhile(() => endSubscription(app));

  await tap('2 mektubu oluştur');
  expect(paywall()).toBeOnTheScreen();
  await tap('Abone ol');

  expect(await screen.findByText('2 mektup hazır.')).toBeOnTheScreen();
});

describe('with the store unreachable, a subscription due on 7 February at 10:00', () => {
  async function generateOffline(day, time) {
    const phone = await openMonthlySubscribersApp();
    phone.services.billing.switches.offline = true;
    phone.services.clock.set(toDate(day, time));
    await launchAtDraft(phone);
    await tap('Oluştur');
    return phone.services.billing;
  }

  test('still generates on 10 February at 10:00', async () => {
    await generateOffline('2027-02-10', '10:00');

    expect(lastCheck()).toBeOnTheScreen();
  });

  test('leads to the Paywall a minute later, which says why', async () => {
    await generateOffline('2027-02-10', '10:01');

    expect(screen.getByText(/^Aboneliğinizin yenilendiği doğrulanamadı/)).toBeOnTheScreen();
  });

  test('goes on with no purchase once the store confirms the renewal', async () => {
    const billing = await generateOffline('2027-02-10', '10:01');
    billing.switches.offline = false;

    await tap('Yeniden dene');

    expect(lastCheck()).toBeOnTheScreen();
  });
});

describe('after the subscription has ended, a generated document', () => {
  async function openGeneratedAgreement() {
    const { app, services } = await phoneWithAgreement('İlk metin');
    await endSubscription(app);
    await launchAtAgreement(services);
    return services;
  }

  test('is still shown', async () => {
    await openGeneratedAgreement();

    expect(await screen.findByText('İlk metin')).toBeOnTheScreen();
  });

  test('is still shared', async () => {
    const { fileExchange } = await openGeneratedAgreement();

    await tap('UDF olarak paylaş');

    expect(fileExchange.shared).toHaveLength(1);
  });

  test('still takes an edited version', async () => {
    const edited = await udfSaying('Düzenlenmiş metin');
    const services = await openGeneratedAgreement();

    await importFile(services, edited);

    expect(await screen.findByText('Düzenlenmiş metin')).toBeOnTheScreen();
  });
});
