import { i18n } from '../../i18n';
import type { AppCore } from '../appCore';
import { Refusal } from '../describeFailure';
import { withoutLocking } from '../lock/lockStore';
import { showToast } from '../toastStore';

/** Asks Android for its Turkish speech model. The phone may finish the download later. */
export async function downloadTurkish(app: AppCore): Promise<void> {
  const { dictation } = app.services;
  await withoutLocking(app, dictation.downloadTurkish).catch(() => {
    throw new Refusal(i18n.t('dictation.download.failed'));
  });
  const isReady = (await dictation.turkishOnDevice()) === 'installed';
  showToast(app, { message: i18n.t(isReady ? 'dictation.download.done' : 'dictation.download.requested') });
}
