import { pageOf } from '@intray/core/designing/add';
import { findField } from '@intray/core/forms/fields';
import type { PublishProblem } from '@intray/core/publishing/problems';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDefinition, useEditorState } from '../../drafting/editor-context';
import { Banner } from '../../ui/banner';
import { Pane, Scroll } from '../../ui/layout';
import { FieldProperties } from './field-properties';
import { FormProperties } from './form-properties';
import { PageProperties } from './page-properties';

export function Properties({ problems }: { problems: PublishProblem[] }): ReactNode {
  const { t } = useTranslation(['designer', 'publishing']);
  const definition = useDefinition();
  const selection = useEditorState((state) => state.selection);
  const placed = selection?.at === 'field' ? findField(definition, selection.key) : undefined;
  const page = pageOf(definition, selection);
  const own = problems.filter(({ at, key }) => at === selection?.at && key === selection.key);

  return (
    <Pane role="region" aria-label={t('properties')}>
      <Scroll key={selection?.serial} gap={3}>
        {placed && <FieldProperties placed={placed} />}
        {!placed && (page ? <PageProperties page={page} /> : <FormProperties />)}
      </Scroll>
      {own.map(({ code, limit }, index) => (
        <Banner
          key={index}
          isFlush
          tone="red"
          message={t(`publishing:problems.${code}`, { limit })}
        />
      ))}
    </Pane>
  );
}
