/** The server's half: a whole page that can be read and typed into before any script arrives. */
import type { PublicCase } from '@intray/core/api/routes/cases';
import type { Branding } from '@intray/core/api/routes/organisations';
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
import type { ComponentChildren, VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';
import { CasePage } from './case/case-page';
import { DATA_ID, ROOT_ID, textsIn, type PageData } from './page-data';
import { Masthead } from './page/masthead';
import { Page } from './page/page';

export interface PageAssets {
  /** Inlined, so that the first paint waits for nothing but the page. */
  styles: string;
  scripts: string[];
  caseScripts: string[];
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
  loader?: string,
): string {
  const document = (
    <html lang={language} dir={directionOf(language)}>
      <head>
        <meta charset="utf-8" />
        {loader && <script dangerouslySetInnerHTML={{ __html: loader }} />}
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

/** A page with the data that the browser draws it from again. */
function Hydratable({ data, children }: { data: PageData; children: ComponentChildren }): VNode {
  // With no "<" in it, no text of the form can end the script element.
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');
  return (
    <>
      <div id={ROOT_ID}>{children}</div>
      <script id={DATA_ID} type="application/json" dangerouslySetInnerHTML={{ __html: json }} />
    </>
  );
}

function withAccent(assets: PageAssets, { accent }: Branding = {}): PageAssets {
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
  return renderDocument(
    view.title,
    language,
    withAccent(assets, form.organisation),
    <Hydratable data={data}>
      <Page data={data} view={view} />
    </Hydratable>,
  );
}

/** Inline, so that the case shows one round trip after the frame. Where it cannot be fetched, the frame says so. */
export const CASE_LOADER = `
const isParsed = new Promise((resolve) => document.addEventListener('readystatechange', resolve));
const caseLoaded = fetch(location.pathname, { headers: { authorization: 'Bearer ' + location.hash.slice(1) } })
  .then((reply) => (reply.status < 500 ? reply.text() : Promise.reject()))
  .finally(() => isParsed)
  .then((html) => (document.body.innerHTML = html), () => (document.querySelector('h1').hidden = false));`;

type Owner = PublicForm['organisation'] | undefined;

export function renderCaseFrame(organisation: Owner, wishes: string[], assets: PageAssets): string {
  const texts = builtInTexts(wishes);
  return renderDocument(
    texts.followCase,
    builtInLanguage(wishes),
    withAccent({ ...assets, scripts: assets.caseScripts }, organisation),
    <>
      <Masthead organisation={organisation} />
      <main>
        <h1 hidden>{texts.tryAgain}</h1>
        <noscript>{texts.needsScript}</noscript>
      </main>
    </>,
    CASE_LOADER,
  );
}

/** What takes the place of the frame's body. */
export function renderCase(form: PublicForm, publicCase: PublicCase): string {
  const page = pageDataFor(form, publicCase.language);
  const data = {
    ...page,
    publicCase,
    languages: page.languages.filter(({ tag }) => tag === page.language),
  };
  return renderToString(
    <Hydratable data={data}>
      <CasePage data={data} />
    </Hydratable>,
  );
}

export function renderMissingCase(organisation: Owner, wishes: string[]): string {
  const texts = builtInTexts(wishes);
  return renderToString(
    <>
      <Masthead organisation={organisation} />
      <main>
        <h1>{texts.caseGone}</h1>
        <p>{texts.notFoundBody}</p>
      </main>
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
