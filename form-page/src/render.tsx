/** The server's half: a whole page that can be read and typed into before any script arrives. */
import type { PublicForm } from '@intray/core/api/routes/respondents';
import { firstView } from '@intray/core/filling/view';
import { voiceOf } from '@intray/core/filling/voice';
import { allFields } from '@intray/core/forms/fields';
import type { Definition } from '@intray/core/forms/schema';
import { directionOf } from '@intray/core/languages/choose-language';
import { parseMarkdown } from '@intray/core/markdown/markdown';
import { remembered } from '@intray/core/remembered';
import {
  builtInLanguage,
  builtInTexts,
  respondentTexts,
} from '@intray/core/respondent-texts/catalogue';
import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { DATA_ID, ROOT_ID, textsIn, type PageData } from './page-data';
import { Page } from './page/page';

export interface PageAssets {
  /** Inlined, so that the first paint waits for nothing but the page. */
  styles: string;
  scripts: string[];
}

const markdownOf = remembered((definition: Definition): PageData['markdown'] => {
  const sources = allFields(definition).flatMap(({ field }) => [
    ...Object.values(field.help ?? {}),
    ...Object.values((field.type === 'note' && field.label) || {}),
  ]);
  sources.push(...Object.values(definition.confirmation ?? {}));
  return [...new Set(sources.map((source) => source.trim()))].flatMap((source) => {
    const nodes = parseMarkdown(source);
    const isPlain = JSON.stringify(nodes) === JSON.stringify([{ tag: 'p', children: [source] }]);
    return isPlain ? [] : [[source, nodes]];
  });
});

function ownName(tag: string): string {
  const name = new Intl.DisplayNames(tag, { type: 'language' }).of(tag) ?? tag;
  return name.charAt(0).toLocaleUpperCase(tag) + name.slice(1);
}

export function pageDataFor(form: PublicForm, language: string): PageData {
  const { definition } = form;
  const markdown = markdownOf(definition);
  const languages = definition.languages.map((tag) => ({
    tag,
    name: ownName(tag),
    texts: respondentTexts(definition, tag),
  }));
  return { form, language, languages, markdown };
}

function renderDocument(
  title: string,
  language: string,
  assets: PageAssets,
  body: ComponentChildren,
): string {
  const document = (
    <html lang={language} dir={directionOf(language)}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML={{ __html: assets.styles }} />
        {assets.scripts.map((src) => (
          <script key={src} type="module" src={src} />
        ))}
      </head>
      <body>{body}</body>
    </html>
  );
  return `<!doctype html>${renderToString(document)}`;
}

function withAccent(assets: PageAssets, { accent }: PublicForm['organisation']): PageAssets {
  if (!accent) return assets;
  const styles = `:root{--accent:${accent.light}}@media(prefers-color-scheme:dark){:root{--accent:${accent.dark}}}`;
  return { ...assets, styles: assets.styles + styles };
}

export function renderFormPage(data: PageData, assets: PageAssets): string {
  const { form, language } = data;
  const view = firstView(
    form.definition,
    voiceOf(form.definition, language, textsIn(data, language)),
  );
  // With no "<" in it, no text of the form can end the script element.
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');
  return renderDocument(
    view.title,
    language,
    withAccent(assets, form.organisation),
    <>
      <div id={ROOT_ID}>
        <Page data={data} view={view} />
      </div>
      <script id={DATA_ID} type="application/json" dangerouslySetInnerHTML={{ __html: json }} />
    </>,
  );
}

export function renderMissingPage(wishes: string[], assets: PageAssets): string {
  const texts = builtInTexts(wishes);
  return renderDocument(
    texts.notFoundTitle,
    builtInLanguage(wishes),
    { ...assets, scripts: [] },
    <main>
      <h1>{texts.notFoundTitle}</h1>
      <p>{texts.notFoundBody}</p>
    </main>,
  );
}
