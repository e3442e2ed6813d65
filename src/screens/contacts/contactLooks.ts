import type { IconName } from '../../components/Icon';
import type { ContactMeans, ContactResult } from '../../domain/contacts/contact';
import type { Tone } from '../../theme/palettes';

export const MEANS_ICONS: Record<ContactMeans, IconName> = {
  call: 'call',
  sms: 'chatbubble',
  messageApp: 'chatbubbles',
  email: 'at',
  post: 'mail',
};

export const RESULT_LOOKS: Record<ContactResult, { icon: IconName; tone: Tone }> = {
  reached: { icon: 'checkmark-circle', tone: 'green' },
  noAnswer: { icon: 'time', tone: 'neutral' },
  undelivered: { icon: 'close-circle', tone: 'red' },
  wrongDetails: { icon: 'help-circle', tone: 'red' },
};

/** Which set of words a result takes. */
export const mannerOf = (means: ContactMeans) => (means === 'call' ? 'call' : 'written');
