import { routes } from '@intray/core/api/routes';
import fc from 'fast-check';
import { expect } from 'vitest';
import { requestsInto } from './requests';
import { outcomeOf, test } from './support';

const junk = fc.oneof(
  fc.jsonValue({ maxDepth: 3 }),
  fc.constantFrom(
    '\0',
    'a\0b',
    '\ud800',
    '',
    ' ',
    'x'.repeat(10_000),
    -1,
    2 ** 31,
    1e308,
    [null],
    {},
  ),
);

test(
  'no malformed body gives a server error on any route',
  { timeout: 60_000 },
  async ({ office }) => {
    const requests = await requestsInto(office);
    const form = await office.publish();
    const failures: string[] = [];

    for (const [name, route] of Object.entries(routes)) {
      if (!route.body) continue;
      const request = { params: { ...form, fileId: form.id }, ...requests[name] };
      const keys = Object.keys({ other: null, ...route.body.shape, ...request.body });
      const spoilt = fc
        .tuple(fc.constantFrom(...keys), junk)
        .map(([key, value]) => ({ ...request.body, [key]: value }));
      for (const body of fc.sample(fc.oneof(junk, spoilt, spoilt), { seed: 11, numRuns: 30 })) {
        const outcome = await outcomeOf(office.admin.api(name, { ...request, body }));
        if (outcome === 'internal_error')
          failures.push(`${name} ${JSON.stringify(body).slice(0, 200)}`);
      }
    }
    expect(failures).toEqual([]);
  },
);
