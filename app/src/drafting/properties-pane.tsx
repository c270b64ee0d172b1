import type { PublishProblem } from '@intray/core/publishing/problems';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui/banner';
import { Pane } from '../ui/layout';
import { RevealingScroll } from '../ui/revealing-scroll';
import { useEditorState } from './editor-context';

interface Props {
  problems: PublishProblem[];
  children: ReactNode;
}

/** The selection's settings, above whatever keeps it from being published. */
export function PropertiesPane({ problems, children }: Props): ReactNode {
  const { t } = useTranslation(['designer', 'publishing']);
  const selection = useEditorState((state) => state.selection);
  const own = problems.filter(({ at, key }) => at === selection?.at && key === selection.key);
  return (
    <Pane role="region" aria-label={t('properties')}>
      <RevealingScroll key={selection?.serial} gap={3}>
        {children}
      </RevealingScroll>
      {own.map(({ code, limit, message }, index) => (
        <Banner
          key={index}
          isFlush
          tone="red"
          message={t(`publishing:problems.${code}`, { limit, message })}
        />
      ))}
    </Pane>
  );
}
