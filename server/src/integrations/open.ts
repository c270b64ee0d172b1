import type { Config, IntegrationKind, Secrets } from '@intray/core/api/routes/integrations';
import { prepared, type Statement } from '../platform/database/database';
import type { OrganisationContext } from '../platform/http/context';
import { CallFailure } from '../platform/outbound/failure';
import { unseal } from '../platform/secret';

export interface Opened<Kind extends IntegrationKind> {
  config: Config<Kind>;
  secrets: Secrets;
  file: Buffer;
}

const integration: Statement = {
  name: 'integration',
  text: `select config, sealed_secrets, coalesce(file, '') as file from integrations where org_id = $1 and id::text = $2 and kind = $3`,
};

/** Read at each attempt, so that a broken address can be mended for running items. */
export async function openIntegration<Kind extends IntegrationKind>(
  { db, orgId, services }: OrganisationContext,
  kind: Kind,
  id: string,
  { mayLackSecrets = false } = {},
): Promise<Opened<Kind>> {
  const [row] = await prepared<Opened<Kind> & { sealedSecrets: Buffer }>(db, integration, [
    orgId,
    id,
    kind,
  ]);
  if (!row) throw new CallFailure('gone');
  const secrets = unseal<Secrets>(services.settings, orgId, row.sealedSecrets);
  if (!secrets && !mayLackSecrets)
    throw new CallFailure(
      'credentials',
      "The server's secret has changed. Save this integration again, with its passwords.",
    );
  return { config: row.config, file: row.file, secrets: secrets ?? {} };
}
