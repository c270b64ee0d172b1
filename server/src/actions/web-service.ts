import type { Answers } from '@intray/core/answers/answers';
import { submissionXml, XML_DECLARATION } from '@intray/core/exports/xml';
import { isJson, parseHeaders } from '@intray/core/workflow/action-syntax';
import { hasRequestBody } from '@intray/core/workflow/action-types';
import type { Params } from '@intray/core/workflow/schema';
import { openIntegration } from '../integrations/open';
import { callEndpoint, urlOf } from '../integrations/web-endpoint';
import { CallFailure } from '../platform/outbound/failure';
import { contentOf, documentsFor, uploadsOf, type Enclosure } from './enclosures';
import type { CallContext, Performer } from './performer';
import { extractOfficeValues } from './response-values';
import { render } from './templates';

type Given = Params<'webService'>;
type Body =
  | { type: string; text: string }
  | Enclosure
  | { fields: [string, string][]; enclosures: Enclosure[] };

interface Prepared {
  path: string;
  headers: Record<string, string>;
  body?: Body;
}

/** As HTML forms name things: `items[0][price]`, and a multiple choice once per option. */
function formFields(value: Answers | Answers[string], name = ''): [string, string][] {
  if (typeof value !== 'object') return [[name, String(value)]];
  return Object.entries(value as Answers).flatMap(([key, part]) =>
    formFields(
      part,
      Array.isArray(value) && typeof part === 'string' ? name : name ? `${name}[${key}]` : key,
    ),
  );
}

async function bodyOf(
  context: CallContext,
  { format, template, documents, contentType = 'application/json' }: Given,
): Promise<Body> {
  const { id, reference, formId, version, language, status, submittedAt, values, design } =
    context.item;
  const item = { id, reference, formId, version, language, status, submittedAt, values };
  switch (format) {
    case 'json':
      return { type: 'application/json', text: JSON.stringify(item) };
    case 'xml':
      return {
        type: 'application/xml',
        text: XML_DECLARATION + submissionXml(design.definition, item),
      };
    case 'form':
      return {
        type: 'application/x-www-form-urlencoded',
        text: new URLSearchParams(formFields(item)).toString(),
      };
    case 'multipart':
      return {
        fields: formFields(item),
        enclosures: [...uploadsOf(context), ...(await documentsFor(context, documents))],
      };
    case 'document':
      return (await documentsFor(context, 'rule')).at(-1) as Enclosure;
    case 'template': {
      const place =
        contentType === 'application/json'
          ? 'json'
          : contentType === 'text/plain'
            ? 'plain'
            : 'xml';
      const text = await render(context, template, place);
      if (place === 'json' && !isJson(text))
        throw new CallFailure('bad_template', 'The template does not give JSON');
      return { type: `${contentType}; charset=utf-8`, text };
    }
  }
}

async function encode(
  context: CallContext,
  body: Body,
): Promise<{ type: string; content: string | Uint8Array }> {
  if ('text' in body) return { type: body.type, content: body.text };
  if ('path' in body) return { type: body.type, content: await contentOf(context, body) };
  const form = new FormData();
  for (const [name, value] of body.fields) form.append(name, value);
  for (const file of body.enclosures)
    form.append(
      file.key,
      new Blob([await contentOf(context, file)], { type: file.type }),
      file.name,
    );
  const encoded = new Response(form);
  return {
    type: encoded.headers.get('content-type') ?? '',
    content: new Uint8Array(await encoded.arrayBuffer()),
  };
}

export const webService: Performer<Given, Prepared> = {
  async prepare(context, params) {
    const path = await render(context, params.path, 'url');
    // Dots survive URL encoding, so an answer of ".." could climb out of the path.
    if (/(^|[/\\])(\.|%2e){1,2}([/\\?#]|$)/i.test(path))
      throw new CallFailure('bad_template', `The path has a part of dots only: ${path}`);

    return {
      path,
      headers: {
        ...parseHeaders(await render(context, params.headers, 'header')),
        'idempotency-key': context.callId,
      },
      body: hasRequestBody(params) ? await bodyOf(context, params) : undefined,
    };
  },

  async preview(context, { path, headers, body }, { integrationId, method }) {
    const { config } = await openIntegration(context, 'webService', integrationId);
    const encoded = body && (await encode(context, body));
    return {
      heading: `${method} ${urlOf(config, path)}`,
      lines: Object.entries({ ...(encoded && { 'content-type': encoded.type }), ...headers }).map(
        (header) => header.join(': '),
      ),
      body: Buffer.from(encoded?.content ?? '').toString(),
    };
  },

  async perform(context, { path, headers, body }, { integrationId, method, fills }) {
    const endpoint = await openIntegration(context, 'webService', integrationId);
    const encoded = body && (await encode(context, body));
    const { status, text } = await callEndpoint(context, endpoint, context.callId, {
      url: urlOf(endpoint.config, path),
      method,
      headers: { ...(encoded && { 'content-type': encoded.type }), ...headers },
      body: encoded?.content,
    });
    return {
      detail: `${new URL(endpoint.config.url).host}: HTTP ${status}`,
      filled: await extractOfficeValues(context, text, fills),
    };
  },
};
