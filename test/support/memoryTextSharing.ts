/** Keeps what would have gone to the share sheet. */
export function createMemoryTextSharing() {
  const shared: { title: string; text: string }[] = [];
  return { shared, share: async (title: string, text: string) => void shared.push({ title, text }) };
}
