import { Linking, Platform } from 'react-native';

/** Each opens the phone's own app, where the mediator dials or sends. It rejects where no app opened. */
export interface ContactApps {
  call(number: string): Promise<unknown>;
  text(number: string, body: string): Promise<unknown>;
  mail(address: string, subject: string, body: string): Promise<unknown>;
}

/** A `?` or `&` in an address must not add a field, such as a hidden recipient. */
function recipient(typed: string): string {
  return encodeURIComponent(typed).replace('%40', '@').replace(/^%2B/, '+');
}

export const linkedContactApps: ContactApps = {
  call: (number) => Linking.openURL(`tel:${recipient(number)}`),
  text(number, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return Linking.openURL(`sms:${recipient(number)}${separator}body=${encodeURIComponent(body)}`);
  },
  mail(address, subject, body) {
    const lines = encodeURIComponent(body.replaceAll('\n', '\r\n'));
    return Linking.openURL(
      `mailto:${recipient(address)}?subject=${encodeURIComponent(subject)}&body=${lines}`,
    );
  },
};
