import type { PublicForm } from '@intray/core/api/routes/respondents';
import type { MarkdownNode } from '@intray/core/markdown/markdown';
import type { RespondentTexts } from '@intray/core/respondent-texts/en';

export const ROOT_ID = 'intray-root';
export const DATA_ID = 'intray-data';

/** What the server hands the browser, so that both draw the same page. */
export interface PageData {
  form: PublicForm;
  language: string;
  /** Each of the form's languages, with its name in that language. */
  languages: { tag: string; name: string; texts: RespondentTexts }[];
  /** Parsed on the server, which spares the browser the parser. Plain sentences are left out. */
  markdown: [source: string, nodes: MarkdownNode[]][];
}

export function textsIn({ languages }: PageData, language: string): RespondentTexts {
  const found = languages.find(({ tag }) => tag === language);
  if (!found) throw new Error(`The form has no language ${language}`);
  return found.texts;
}
