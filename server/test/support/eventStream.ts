import { once } from 'node:events';
import { get } from 'node:http';
import { expect, onTestFinished } from 'vitest';

/** Opens `GET /events` over a real socket and collects what arrives. */
export async function openEventStream(address: string, headers: Record<string, string> = {}, query = '') {
  const request = get(`${address}/events${query}`, { headers, agent: false });
  onTestFinished(() => void request.destroy());
  const [response] = await once(request, 'response');
  let text = '';
  response.setEncoding('utf8').on('data', (chunk: string) => (text += chunk));
  response.on('error', () => {});

  function listEvents(name: string) {
    return [...text.matchAll(new RegExp(`^event: ${name}\ndata: (.*)\n\n`, 'gm'))].map(([, data]) =>
      JSON.parse(data),
    );
  }

  return {
    response,
    listEvents,
    getText: () => text,
    async waitForEvents(name: string, count = 1) {
      await expect.poll(() => listEvents(name).length).toBeGreaterThanOrEqual(count);
      return listEvents(name);
    },
  };
}
