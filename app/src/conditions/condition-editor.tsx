import { asGroup, fromGroup, isClause, type Group } from '@intray/core/conditions/clauses';
import type { Condition } from '@intray/core/conditions/schema';
import { allFields, findField, isQuestion, isRepeat } from '@intray/core/forms/fields';
import { omitOfficeFields } from '@intray/core/forms/office';
import type { Definition, Field } from '@intray/core/forms/schema';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { Hint } from '../ui/labelled';
import { Row, Stack } from '../ui/layout';
import { Select } from '../ui/select';
import { Text } from '../ui/text';
import { themedStyles } from '../ui/theme';
import { ClauseEditor, clauseOn } from './clause-editor';

interface GroupProps {
  group: Group;
  definition: Definition;
  /** The fields that the condition may read. */
  sources: Field[];
  onChange: (group: Group) => void;
  isNested?: boolean;
}

function GroupEditor({ group, onChange, isNested, ...scope }: GroupProps): ReactNode {
  const { t } = useTranslation('conditions');
  const styles = useStyles();
  const { junction, parts } = group;
  const respondentDefinition = omitOfficeFields(scope.definition);
  const respondentFields = scope.sources.filter(({ key }) => findField(respondentDefinition, key));
  const defaultField = respondentFields.at(-1) ?? scope.sources.at(-1);
  const add = (part: Condition): void => onChange({ junction, parts: [...parts, part] });
  const replace = (index: number, part: Condition | undefined): void =>
    onChange({ junction, parts: parts.flatMap((old, at) => (at === index ? (part ?? []) : old)) });

  return (
    <Stack gap={3} style={isNested && styles.nested}>
      {(isNested || parts.length > 1) && (
        <Select
          label={t('junction')}
          isLabelHidden
          options={(['all', 'any'] as const).map((value) => ({ value, label: t(value) }))}
          value={junction}
          onChange={(chosen) => onChange({ junction: chosen, parts })}
        />
      )}
      {parts.map((part, index) =>
        isClause(part) ? (
          <ClauseEditor
            key={index}
            {...scope}
            clause={part}
            onChange={(clause) => replace(index, clause)}
          />
        ) : (
          <GroupEditor
            key={index}
            {...scope}
            isNested
            group={asGroup(part)}
            onChange={(inner) =>
              replace(index, inner.parts.length > 0 ? fromGroup(inner) : undefined)
            }
          />
        ),
      )}
      {defaultField && (
        <Row wrap gap={0} justify="space-between" style={styles.buttons}>
          <Button
            variant="link"
            label={t('add')}
            icon={Plus}
            onPress={() => add(clauseOn(defaultField))}
          />
          {parts.length > 0 && (
            <Button
              variant="link"
              label={t('addGroup')}
              onPress={() =>
                add(
                  fromGroup({
                    junction: junction === 'all' ? 'any' : 'all',
                    parts: [clauseOn(defaultField)],
                  }),
                )
              }
            />
          )}
        </Row>
      )}
    </Stack>
  );
}

interface Props {
  title: string;
  condition: Condition | undefined;
  definition: Definition;
  /** The position of what the condition decides. It may read only the fields ahead of that. */
  before?: number;
  onChange: (condition: Condition | undefined) => void;
}

export function ConditionEditor({
  title,
  condition,
  definition,
  before,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation('conditions');
  const sources = allFields(definition)
    .slice(0, before)
    .map(({ field }) => field)
    .filter((field) => isQuestion(field) || isRepeat(field));
  return (
    <Stack gap={2}>
      <Text variant="strong">{title}</Text>
      {sources.length === 0 && !condition ? (
        <Hint>{t('nothingEarlier')}</Hint>
      ) : (
        <GroupEditor
          {...{ definition, sources }}
          group={asGroup(condition)}
          onChange={(group) => onChange(group.parts.length > 1 ? fromGroup(group) : group.parts[0])}
        />
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  nested: { paddingStart: 10, borderStartWidth: 2, borderColor: colours.accent },
  buttons: { marginTop: -8 },
}));
