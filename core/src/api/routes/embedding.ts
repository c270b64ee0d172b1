import { z } from 'zod';
import type { RouteGroup } from '../route';
import { origin } from '../shapes';
import { me } from './sign-in';

export const embeddingRoutes = {
  'POST /designer-links': {
    summary:
      'With an API token: make a link that opens the form list and the designer in a frame, once, within five minutes',
    access: 'design',
    body: z.object({
      origin: origin.describe('Of the page with the frame. It must be listed in Settings.'),
    }),
    reply: z.object({ url: z.string() }),
    creates: true,
  },
  'POST /auth/designer-link': {
    summary:
      "Trade such a link's ticket for a token that can only design and publish, for eight hours",
    access: 'anyone',
    body: z.object({ ticket: z.string().max(100) }),
    reply: z.object({ token: z.string(), origin: z.string(), me }),
  },
  'PUT /designer-origins': {
    summary: 'List the sites that may frame the designer',
    access: 'administer',
    body: z.object({ origins: z.array(origin).max(50) }),
  },
} as const satisfies RouteGroup;
