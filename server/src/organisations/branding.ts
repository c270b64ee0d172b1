import { randomUUID } from 'node:crypto';
import { ApiError } from '@intray/core/api/problems';
import type { Branding } from '@intray/core/api/routes/organisations';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import type { OrganisationContext } from '../platform/http/context';

extend([a11y]);

const SIGNATURES = { 'image/png': '89504e470d0a1a0a', 'image/jpeg': 'ffd8ff' };

/** The nearest shade that can be read on a ground, which also makes the ground readable on it. */
function readableOn(ground: string, colour: string): string {
  let shade = colord(colour);
  while (!shade.isReadable(ground))
    shade = colord(ground).isLight() ? shade.darken(0.01) : shade.lighten(0.01);
  return shade.toHex();
}

export function brandingOf({
  colour,
  logoId,
}: {
  colour: string | null;
  logoId: string | null;
}): Branding {
  return {
    accent: colour
      ? { light: readableOn('#f2f3f5', colour), dark: readableOn('#1b222c', colour) }
      : undefined,
    logoPath: logoId ? `/f/logos/${logoId}` : undefined,
  };
}

/** Each logo gets a new id, so that browsers can keep one for good. */
export async function setLogo(
  { db, orgId, services }: OrganisationContext,
  content: Uint8Array | undefined,
): Promise<void> {
  const start = Buffer.from(content?.subarray(0, 8) ?? []).toString('hex');
  const logoType =
    Object.entries(SIGNATURES).find(([, signature]) => start.startsWith(signature))?.[0] ?? null;
  // A picture that is cut off would make every document fail, so one is made with it now.
  const blank = {
    organisation: 'x',
    title: '',
    reference: '',
    date: '',
    language: 'en',
    blocks: [],
  };
  const isWhole =
    logoType &&
    (await services.threads
      .run('makePdf', { ...blank, logo: content }, { orgId })
      .catch(() => undefined));
  if (content && !isWhole) throw new ApiError('not_a_logo');
  const logo = content ? Buffer.from(content) : null;
  await db
    .updateTable('organisations')
    .set({ logo, logoType, logoId: logo && randomUUID() })
    .execute();
}
