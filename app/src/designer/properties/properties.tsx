import { pageOf } from '@intray/core/designing/add';
import { findField } from '@intray/core/forms/fields';
import type { PublishProblem } from '@intray/core/publishing/problems';
import type { ReactNode } from 'react';
import { useDefinition, useEditorState } from '../../drafting/editor-context';
import { PropertiesPane } from '../../drafting/properties-pane';
import { FieldProperties } from './field-properties';
import { FormProperties } from './form-properties';
import { PageProperties } from './page-properties';

export function Properties({ problems }: { problems: PublishProblem[] }): ReactNode {
  const definition = useDefinition();
  const selection = useEditorState((state) => state.selection);
  const placed = selection?.at === 'field' ? findField(definition, selection.key) : undefined;
  const page = pageOf(definition, selection);
  return (
    <PropertiesPane problems={problems}>
      {placed && <FieldProperties placed={placed} />}
      {!placed && (page ? <PageProperties page={page} /> : <FormProperties />)}
    </PropertiesPane>
  );
}
