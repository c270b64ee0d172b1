import type { Definition } from '../forms/schema';
import { directionOf } from '../languages/choose-language';
import { localiser } from '../languages/text';
import { notationOf } from '../notation/notation';
import type { RespondentTexts } from '../respondent-texts/en';
import type { Voice } from './items';

export function voiceOf(
  definition: Pick<Definition, 'defaultLanguage'>,
  language: string,
  texts: RespondentTexts,
): Voice {
  return {
    language,
    direction: directionOf(language),
    notation: notationOf(language),
    texts,
    localise: localiser(language, definition.defaultLanguage),
  };
}
