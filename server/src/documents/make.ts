import { decide } from '@intray/core/answers/decide';
import { dayIn } from '@intray/core/calendar/time-zones';
import { answerBlocks, type Block, type Paper } from '@intray/core/documents/paper';
import { answerFillers, starterBlocks, type Fillers } from '@intray/core/documents/word-template';
import { submissionXml, XML_DECLARATION } from '@intray/core/exports/xml';
import { appendOfficePage } from '@intray/core/forms/office';
import { formatDate } from '@intray/core/notation/dates';
import { getLayoutKind } from '@intray/core/workflow/action-types';
import { placeholderNames } from '@intray/core/workflow/placeholders';
import type { Params } from '@intray/core/workflow/schema';
import type { CallContext } from '../actions/performer';
import { readerFor, render, TABLE_MARK } from '../actions/templates';
import { readForm } from '../forms/read';
import { openIntegration } from '../integrations/open';
import type { MemberContext, OrganisationContext } from '../platform/http/context';
import { fileName, type Download } from '../platform/http/downloads';
import { CallFailure } from '../platform/outbound/failure';
import type { Output } from './xslt';

export interface MadeDocument extends Download {
  content: Uint8Array;
}

type Given = Params<'document'>;

const WORD = {
  extension: 'docx',
  type: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
};

async function logoOf({ db }: OrganisationContext): Promise<Buffer | undefined> {
  return (
    (await db.selectFrom('organisations').select('logo').executeTakeFirstOrThrow()).logo ??
    undefined
  );
}

/** The answers, or a letter that may quote them. */
export async function paperOf(context: CallContext, { title, letter }: Given): Promise<Paper> {
  const {
    design: { definition },
    values,
    reference,
    language,
    organisation,
    submittedAt,
  } = context.item;
  const reader = readerFor(context.item);
  const text = await render(context, reader.localise(letter), 'words');
  const paragraphs = (part: string): Block[] =>
    part
      .split(/\n\s*\n/)
      .flatMap((one) => (one.trim() ? { kind: 'paragraph', text: one.trim() } : []));
  return {
    ...{ reference, language, organisation: organisation.name, logo: await logoOf(context) },
    title: reader.localise(title) || reader.localise(definition.title),
    date: formatDate(
      dayIn(organisation.timeZone, text ? context.now : new Date(submittedAt)),
      language,
    ),
    blocks: (text || TABLE_MARK)
      .split(TABLE_MARK)
      .flatMap((part, index) => [
        ...(index > 0 ? answerBlocks(definition, values, reader) : []),
        ...paragraphs(part),
      ]),
  };
}

async function fillersOf(context: CallContext): Promise<Fillers> {
  const { design, values, progress } = context.item;
  const fillers = answerFillers(
    decide(appendOfficePage(design.definition), values).pages.flatMap(({ fields }) => fields),
    readerFor(context.item),
  );
  const add = (name: string, text: string): unknown =>
    fillers.set(name, { text, holds: text !== '' });
  for (const name of placeholderNames) add(name, await render(context, `{{ ${name} }}`, 'words'));
  for (const [name, text] of Object.entries(progress.kept)) add(`kept.${name}`, text);
  return fillers;
}

async function outputOf(
  context: CallContext,
  given: Given,
  layout: Buffer | undefined,
): Promise<Output> {
  const {
    item,
    orgId,
    services: { threads },
  } = context;
  const xml = (): string => XML_DECLARATION + submissionXml(item.design.definition, item);
  switch (given.format) {
    case 'pdf':
      return {
        extension: 'pdf',
        type: 'application/pdf',
        content: await threads.run('makePdf', await paperOf(context, given), { orgId }),
      };
    case 'docx':
      return {
        ...WORD,
        content: await (layout
          ? threads.run('fillWordTemplate', [layout, await fillersOf(context)], { orgId })
          : threads.run('makeWord', await paperOf(context, given), { orgId })),
      };
    case 'xml':
      return { extension: 'xml', type: 'application/xml', content: Buffer.from(xml()) };
    case 'xslOutput':
      if (!layout) throw new CallFailure('gone');
      return threads.run('transformXml', [layout, xml()], {
        orgId,
        seconds: context.services.settings.CALL_TIMEOUT_SECONDS,
      });
  }
}

/** `ownLayout` is a template or stylesheet that has not been saved. */
export async function makeDocument(
  context: CallContext,
  given: Given,
  ownLayout?: Buffer,
): Promise<MadeDocument> {
  const kind = getLayoutKind(given);
  const layout =
    kind && given.integrationId
      ? (await openIntegration(context, kind, given.integrationId)).file
      : ownLayout;
  const { extension, ...output } = await outputOf(context, given, layout).catch((error: Error) => {
    throw error instanceof CallFailure ? error : new CallFailure('bad_layout', error.message);
  });
  const title = readerFor(context.item).localise(given.title);
  return { ...output, name: `${fileName(`${title} ${context.item.reference}`)}.${extension}` };
}

export async function starterTemplate(context: MemberContext, formId: string): Promise<Download> {
  const { name, definition } = await readForm(context, formId);
  const paper = {
    organisation: '{{ organisation }}',
    title: '{{ form }}',
    reference: '{{ reference }}',
    date: '{{ submittedOn }}',
    language: definition.defaultLanguage,
    blocks: starterBlocks(definition),
    logo: await logoOf(context),
  };
  return {
    name: `${fileName(name)}.docx`,
    type: WORD.type,
    content: await context.services.threads.run('makeWord', paper, context),
  };
}
