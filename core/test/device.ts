/** A device and a server in memory, for the rules of filling in and sending. */
import type { Api } from '../src/api/client';
import { ApiError } from '../src/api/problems';
import type { NewSubmission } from '../src/api/routes/respondents';
import type { OutboxStore } from '../src/outbox/entries';
import { memoryStore } from '../src/outbox/memory-store';

export type Weather = 'fine' | 'offline' | 'reply lost' | ApiError;

export function device() {
  const disk = memoryStore();
  const world = { weather: 'fine' as Weather, isFull: false, received: [] as NewSubmission[] };

  const store: OutboxStore = {
    ...disk,
    async put(entry) {
      if (world.isFull) throw new Error('The disk is full');
      await disk.put(structuredClone(entry));
    },
  };

  async function api(_route: string, { body }: { body: NewSubmission }) {
    if (world.weather instanceof ApiError) throw world.weather;
    if (world.weather === 'offline') throw new ApiError('unavailable');
    if (!world.received.some(({ id }) => id === body.id)) world.received.push(body);
    if (world.weather === 'reply lost') throw new ApiError('unavailable');
    return { reference: `REF-${world.received.findIndex(({ id }) => id === body.id) + 1}` };
  }

  return { world, store, api: api as Api };
}
