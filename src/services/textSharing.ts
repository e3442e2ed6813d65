import { Share } from 'react-native';
import { untilDialogIsUp } from './untilDialogIsUp';

export interface TextSharing {
  /** Opens the share sheet. `title` becomes an e-mail's subject. */
  share(title: string, text: string): Promise<unknown>;
}

export const systemTextSharing: TextSharing = {
  async share(title, text) {
    await Share.share({ title, message: text }, { subject: title });
    await untilDialogIsUp();
  },
};
