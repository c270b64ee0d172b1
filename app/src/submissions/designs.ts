/** Queries for the definition and workflow that apply to an item. */
import type { Api } from '@intray/core/api/client';
import type { Design } from '@intray/core/forms/form-file';
import { buildItemDesign, type ItemVersions } from '@intray/core/forms/item-design';
import { QueryClient } from '@tanstack/react-query';
import { useVersion, versionQuery } from '../forms/queries';

export async function fetchDesign(
  cache: QueryClient,
  api: Api,
  item: ItemVersions,
): Promise<Design> {
  const fetchVersion = (version: number): Promise<Design> =>
    cache.fetchQuery(versionQuery(api, item.formId, version));
  return buildItemDesign(
    item,
    ...(await Promise.all([fetchVersion(item.version), fetchVersion(item.workflowVersion)])),
  );
}

export function useDesign(item: ItemVersions): Design | undefined {
  const submittedDesign = useVersion(item.formId, item.version).data;
  const workflowDesign = useVersion(item.formId, item.workflowVersion).data;
  return (
    submittedDesign && workflowDesign && buildItemDesign(item, submittedDesign, workflowDesign)
  );
}
