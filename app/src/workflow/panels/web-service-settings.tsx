import { hasRequestBody } from '@intray/core/workflow/action-types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Select } from '../../ui/select';
import type { ActionProps } from './action-props';
import { DocumentsSelect } from './document-settings';
import { IntegrationSelect } from './integration-select';
import { ResponseSettings } from './response-settings';
import { TemplateField } from './template-field';

const METHODS = ['POST', 'PUT', 'PATCH', 'GET', 'DELETE'] as const;
const FORMATS = ['json', 'xml', 'form', 'multipart', 'template', 'document'] as const;
const TYPES = ['application/json', 'text/xml', 'application/soap+xml', 'text/plain'] as const;

type Props = ActionProps<'webService'>;

function BodySettings({
  params: { format, documents, contentType = 'application/json', template = '' },
  set,
}: Props): ReactNode {
  const { t } = useTranslation('workflow', { keyPrefix: 'web' });
  return (
    <>
      <Select
        label={t('body')}
        options={FORMATS.map((value) => ({ value, label: t(value) }))}
        value={format}
        onChange={(chosen) => set({ format: chosen })}
      />
      {format === 'multipart' && <DocumentsSelect params={{ documents }} set={set} />}
      {format === 'template' && (
        <>
          <Select
            label={t('contentType')}
            options={TYPES.map((value) => ({ value, label: value }))}
            value={contentType}
            onChange={(chosen) => set({ contentType: chosen })}
          />
          <TemplateField
            label={t('templateText')}
            hint={contentType === 'application/json' && t('jsonHint')}
            multiline
            value={template}
            onChange={(typed) => set({ template: typed })}
          />
        </>
      )}
    </>
  );
}

export function WebServiceSettings({ params, set }: Props): ReactNode {
  const { t } = useTranslation('workflow', { keyPrefix: 'web' });
  const { method } = params;
  return (
    <>
      <IntegrationSelect
        kind="webService"
        value={params.integrationId}
        onChange={(integrationId) => set({ integrationId })}
      />
      <Select
        label={t('method')}
        options={METHODS.map((value) => ({ value, label: value }))}
        value={method}
        onChange={(chosen) => set({ method: chosen })}
      />
      <TemplateField
        label={t('path')}
        hint={t('pathHint')}
        value={params.path}
        onChange={(path) => set({ path })}
      />
      {hasRequestBody(params) && <BodySettings params={params} set={set} />}
      <TemplateField
        label={t('headers')}
        hint={t('headersHint')}
        multiline
        value={params.headers ?? ''}
        onChange={(headers) => set({ headers })}
      />
      <ResponseSettings params={params} set={set} />
    </>
  );
}
