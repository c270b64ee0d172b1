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
import { Page } from './page/page';
import { PageHeader } from './page/page-header';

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
  inlineScript?: string,
): string {
  const document = (
    <html lang={language} dir={directionOf(language)}>
      <head>
        <meta charset="utf-8" />
        {inlineScript && <script dangerouslySetInnerHTML={{ __html: inlineScript }} />}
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

/** Renders `children` with `data` serialised for hydration. */
function HydrationRoot({ data, children }: { data: PageData; children: ComponentChildren }): VNode {
  // Escaping "<" prevents form text from closing the script element.
  const json = JSON.stringify(data).replaceAll('<', '\\u003c');
  return (
    <>
      <div id={ROOT_ID}>{children}</div>
      <script id={DATA_ID} type="application/json" dangerouslySetInnerHTML={{ __html: json }} />
    </>
  );
}

function addAccentStyles(assets: PageAssets, { accent }: Branding = {}): PageAssets {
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
    addAccentStyles(assets, form.organisation),
    <HydrationRoot data={data}>
      <Page data={data} view={view} />
    </HydrationRoot>,
  );
}

/**
 * Fetches the case with the token from the URL fragment. Inlined to save a round trip. On failure
 * it reveals the shell's error heading.
 */
export const CASE_LOADER_SCRIPT = `
const isParsed = new Promise((resolve) => document.addEventListener('readystatechange', resolve));
const caseLoaded = fetch(location.pathname, { headers: { authorization: 'Bearer ' + location.hash.slice(1) } })
  .then((reply) => (reply.status < 500 ? reply.text() : Promise.reject()))
  .finally(() => isParsed)
  .then((html) => (document.body.innerHTML = html), () => (document.querySelector('h1').hidden = false));`;

type OptionalOrganisation = PublicForm['organisation'] | undefined;

export function renderCaseShell(
  organisation: OptionalOrganisation,
  preferredLanguages: string[],
  assets: PageAssets,
): string {
  const texts = builtInTexts(preferredLanguages);
  return renderDocument(
    texts.followCase,
    builtInLanguage(preferredLanguages),
    addAccentStyles({ ...assets, scripts: assets.caseScripts }, organisation),
    <>
      <PageHeader organisation={organisation} />
      <main>
        <h1 hidden>{texts.tryAgain}</h1>
        <noscript>{texts.needsScript}</noscript>
      </main>
    </>,
    CASE_LOADER_SCRIPT,
  );
}

/** Returns the HTML that replaces the shell's body. */
export function renderCase(form: PublicForm, publicCase: PublicCase): string {
  const page = pageDataFor(form, publicCase.language);
  const data = {
    ...page,
    publicCase,
    languages: page.languages.filter(({ tag }) => tag === page.language),
  };
  return renderToString(
    <HydrationRoot data={data}>
      <CasePage data={data} />
    </HydrationRoot>,
  );
}

export function renderMissingCase(
  organisation: OptionalOrganisation,
  preferredLanguages: string[],
): string {
  const texts = builtInTexts(preferredLanguages);
  return renderToString(
    <>
      <PageHeader organisation={organisation} />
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
