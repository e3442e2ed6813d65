import { randomBytes } from 'node:crypto';

export function record(fields = {}) {
  return { table: 'files', id: 'a', updatedAt: '2027-01-07T09:00:00.000Z', payload: 'AQID', ...fields };
}

export function records(count, fields = {}) {
  return Array.from({ length: count }, (_, index) => record({ id: `record-${index}`, ...fields }));
}

export function payloadOf(bytes) {
  return randomBytes(bytes).toString('base64');
}

/** Speaks the documented protocol and shares no code with the app, so that the two cannot drift together. */
export function plainClient(address, token = randomBytes(32).toString('hex')) {
  async function send(method, { query = '', body = undefined, headers = {} } = {}) {
    const response = await fetch(`${address}/sync${query}`, {
      method,
      body,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', ...headers },
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  const get = (since?, headers?) =>
    send('GET', { query: since ? `?since=${encodeURIComponent(since)}` : '', headers });

  return {
    token,
    send,
    get,
    put: (records, headers?) => send('PUT', { body: JSON.stringify({ records }), headers }),
    erase: () => send('DELETE'),
    async readAll(since?) {
      const pages = [(await get(since)).body];
      while (pages.at(-1).hasMore) pages.push((await get(pages.at(-1).cursor)).body);
      return { records: pages.flatMap((page) => page.records), cursor: pages.at(-1).cursor, pages };
    },
  };
}
