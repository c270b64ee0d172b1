import type { Params } from '@intray/core/workflow/schema';
import { makeDocument, paperOf } from '../documents/make';
import { storeDocument } from '../documents/stored';
import type { Performer } from './performer';

const LONGEST_PREVIEW = 20_000;

export const documentAction: Performer<Params<'document'>, null> = {
  prepare: () => Promise.resolve(null),

  async preview(context, _, params) {
    const { name, type, content } = await makeDocument(context, params);
    const charset = params.format === 'xml' ? 'utf-8' : /charset=(.*)/.exec(type)?.[1];
    const hasUsualLayout = !charset && (params.format === 'pdf' || !params.integrationId);
    const paper = hasUsualLayout ? await paperOf(context, params) : undefined;
    const letter = (paper?.blocks ?? [])
      .flatMap((block) => (block.kind === 'paragraph' ? block.text : []))
      .join('\n\n');
    // A test run gets a page image. A clerk gets the letter's text, which is legible on a phone.
    const picture =
      paper && (context.isSample || !letter)
        ? await context.services.threads.run('picturePaper', paper, context)
        : undefined;
    return {
      heading: name,
      lines: [],
      body: charset
        ? (await import('iconv-lite')).default
            .decode(Buffer.from(content), charset)
            .slice(0, LONGEST_PREVIEW)
        : picture
          ? ''
          : letter,
      file: {
        type,
        content: Buffer.from(content).toString('base64'),
        picture: picture && Buffer.from(picture).toString('base64'),
      },
    };
  },

  async perform(context, _, params) {
    const made = await makeDocument(context, params);
    if (!context.isSample) await storeDocument(context, params, made);
    return { detail: made.name };
  },
};
