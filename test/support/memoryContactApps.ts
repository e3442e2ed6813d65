/** Keeps what would have opened in the phone's dialler, messages and mail. */
export function createMemoryContactApps() {
  const opened: Record<string, string>[] = [];
  return {
    opened,
    call: async (number: string) => void opened.push({ call: number }),
    text: async (number: string, body: string) => void opened.push({ text: number, body }),
    mail: async (address: string, subject: string, body: string) =>
      void opened.push({ mail: address, subject, body }),
  };
}
