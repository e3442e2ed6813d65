import { Share } from 'react-native';

export interface TextSharing {
  /** Opens the share sheet. `title` becomes an e-mail's subject. */
  share(title: string, text: string): Promise<unknown>;
}

export const systemTextSharing: TextSharing = {
  share: (title, text) => Share.share({ title, message: text }, { subject: title }),
};
