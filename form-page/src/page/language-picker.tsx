import type { VNode } from 'preact';
import type { PageData } from '../page-data';
import { Icon } from './icon';
import { useSurroundings } from './surroundings';

export function LanguagePicker({ languages }: Pick<PageData, 'languages'>): VNode {
  const { voice, session } = useSurroundings();
  return (
    <span class="language">
      <Icon name="globe" />
      <select
        aria-label={voice.texts.language}
        value={voice.language}
        onInput={({ currentTarget }) => session?.setLanguage(currentTarget.value)}
      >
        {languages.map(({ tag, name }) => (
          <option key={tag} value={tag} lang={tag}>
            {name}
          </option>
        ))}
      </select>
    </span>
  );
}
