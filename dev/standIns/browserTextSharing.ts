import type { TextSharing } from '../../src/services/textSharing';

/** A desktop browser may have no share sheet, so the text is shown as it would be sent. */
export const browserTextSharing: TextSharing = {
  share: async (_title, text) => window.alert(text),
};
