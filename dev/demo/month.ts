/** A month of invented submissions, the older ones decided. */
import { randomUUID } from 'node:crypto';
import type { Answers } from '@intray/core/answers/answers';
import type { Api } from '@intray/core/api/client';
import { localDay } from '@intray/core/calendar/days';
import { drawnTo } from '@intray/core/questions/signature';
import { daysAfter } from '@intray/server/platform/clock';
import type { MovableClock } from '../movable-clock';

export const MONTH_MINUTES = 30 * 24 * 60;

const SUBMISSIONS = 72;
const LEFT_OPEN = 12;
const LEFT_UNREAD = 5;

const FIRST_NAMES = [
  'Ada',
  'Jonas',
  'Giulia',
  'Emre',
  'Freja',
  'Luc',
  'Yuki',
  'Marta',
  'Tiago',
  'Olena',
  'Sam',
];
const LAST_NAMES = [
  'Okafor',
  'Novak',
  'Rossi',
  'Kaya',
  'Larsen',
  'Dubois',
  'Tanaka',
  'Weber',
  'Silva',
  'Ivanov',
  'Müller',
  'García',
  'Brown',
];
const AMOUNTS = [
  480, 12_400, 1500, 220.5, 3150, 89.9, 760, 5020, 310, 1980, 145, 640, 2700, 99, 415.8, 875, 1260,
];
const INCIDENTS = [
  {
    claimType: 'water',
    description: 'A pipe burst under the sink overnight and soaked the kitchen floor.',
    item: 'Parquet floor',
  },
  {
    claimType: 'collision',
    description: 'A van reversed into my parked car outside the station.',
    item: 'Rear bumper',
  },
  {
    claimType: 'theft',
    description: 'My bicycle was taken from the locked cellar.',
    item: 'Bicycle',
    policeReport: 'ST/0412/77',
  },
  {
    claimType: 'fire',
    description: 'A candle set the curtains alight. We put it out ourselves.',
    item: 'Curtains',
  },
  {
    claimType: 'other',
    description: 'A branch came down in the storm and broke the skylight.',
    item: 'Skylight',
  },
];

/** The lists have different lengths, so going round them gives ever new combinations. */
function turn<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function person(index: number): Answers {
  return {
    firstName: turn(FIRST_NAMES, index),
    lastName: turn(LAST_NAMES, index),
    email: `person${index}@example.org`,
  };
}

function scribble(seed: number): string {
  return Array.from({ length: 160 }, (_, step) => step / 160).reduce((path, along) => {
    const turn = along * (38 + (seed % 9));
    return drawnTo(
      path,
      0.1 + along * 0.6 + Math.cos(turn) * 0.04,
      0.5 + Math.sin(turn) * 0.35 * (1 - along) * Math.cos(along * 5),
      path === '',
    );
  }, '');
}

function claim(index: number, now: Date): Answers {
  const { item, ...incident } = turn(INCIDENTS, index);
  const amount = turn(AMOUNTS, index);
  return {
    ...person(index),
    ...(incident as Answers),
    policyNumber: `POL-${40_211_876 + index * 7919}`,
    incidentDate: localDay(daysAfter(now, -2 - (index % 9))),
    amount,
    items: [{ item, price: amount }],
    declaration: true,
    signature: { path: scribble(index) },
  };
}

function registration(index: number): Answers {
  return {
    ...person(index),
    attendance: turn(['inPerson', 'online', 'inPerson', 'inPerson'], index),
    sessions: turn(
      [
        ['keynote'],
        ['keynote', 'workshop'],
        ['workshop', 'panel'],
        ['panel'],
        ['keynote', 'panel'],
      ],
      index,
    ),
    meal: turn(['any', 'vegetarian'], index),
    privacy: true,
  };
}

/** Alternates between `clerks`, because the second approval needs a different user. */
async function pressButtons(
  clerks: Api[],
  id: string,
  index: number,
  stepCount: number,
): Promise<void> {
  for (let step = 0; step < stepCount; step++) {
    const api = turn(clerks, index + step);
    const {
      buttons,
      closedAt,
      values: { amount },
    } = await api('GET /submissions/{id}', { params: { id } });
    if (closedAt) return;
    const triggerId = buttons.at(index % 7 === 0 ? -1 : 0) ?? '';
    const values =
      triggerId === 'propose'
        ? { approvedAmount: Number(amount) - 150, reason: 'Your policy has an excess of €150.' }
        : undefined;
    await api('POST /submissions/{id}/press', { params: { id }, body: { triggerId, values } });
  }
}

/** Moves the clock forward by a month, in steps that shrink towards the present. */
export async function liveThroughMonth(
  clerks: Api[],
  clock: MovableClock,
  forms: Record<'claim' | 'registration', { id: string }>,
): Promise<void> {
  const minutesAgo = (index: number): number =>
    Math.round(MONTH_MINUTES * (1 - index / SUBMISSIONS) ** 2);

  for (let index = 0; index < SUBMISSIONS; index++) {
    const [form, values] =
      index % 3 === 1
        ? [forms.registration, registration(index)]
        : [forms.claim, claim(index, clock.now())];
    const id = randomUUID();
    const clerk = turn(clerks, index);
    await clerk('POST /public/forms/{id}/submissions', {
      params: form,
      body: { id, version: 1, language: 'en', values },
    });
    await clock.advance(minutesAgo(index) - minutesAgo(index + 1));
    if (index < SUBMISSIONS - LEFT_OPEN)
      await pressButtons(clerks, id, index, index < SUBMISSIONS - LEFT_OPEN - 3 ? 2 : 1);
    else if (index < SUBMISSIONS - LEFT_UNREAD)
      await clerk('POST /submissions/{id}/claim', { params: { id }, body: {} });
  }
}
