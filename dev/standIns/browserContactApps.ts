import type { ContactApps } from '../../src/services/contactApps';

/** A desktop browser has no dialler, so what would be dialled or sent is shown. */
export const browserContactApps: ContactApps = {
  call: async (number) => window.alert(number),
  text: async (number, body) => window.alert(`${number}\n\n${body}`),
  mail: async (address, subject, body) => window.alert(`${address}\n${subject}\n\n${body}`),
};
