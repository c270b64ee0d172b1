import { limits } from '@intray/core/limits';
import type { Trigger } from '@intray/core/workflow/schema';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConditionEditor } from '../../conditions/condition-editor';
import { PanelHeading } from '../../designer/properties/panel-heading';
import { TextFields } from '../../designer/properties/text-fields';
import { NumberField } from '../../designer/typed-fields';
import { useDefinition } from '../../drafting/editor-context';
import { IconButton } from '../../ui/button';
import { Hint } from '../../ui/labelled';
import { Divider, Row, Stack } from '../../ui/layout';
import { Select } from '../../ui/select';
import { TickList } from '../../ui/tick-list';
import { useChoices } from '../choices';
import { useWorkflowCommands } from '../commands';
import { TRIGGER_ICONS } from '../icons';
import { largestUnitOf, MINUTES_IN, timeUnits, type TimeUnit } from '../trigger-words';
import { StatusSelect } from './status-select';

interface Props {
  trigger: Trigger;
  set: (change: Partial<Trigger>) => void;
}

function TimerSettings({ trigger: { fromState, delayMinutes }, set }: Props): ReactNode {
  const { t } = useTranslation('workflow');
  const [unit, setUnit] = useState(largestUnitOf(delayMinutes ?? 0));
  const count = delayMinutes && delayMinutes / MINUTES_IN[unit];

  function wait(chosenCount: number | undefined, chosenUnit: TimeUnit): void {
    setUnit(chosenUnit);
    set({
      delayMinutes:
        chosenCount &&
        Math.min(
          limits.delayMinutes,
          Math.round(Math.max(0, chosenCount) * MINUTES_IN[chosenUnit]),
        ),
    });
  }

  return (
    <>
      <StatusSelect
        label={t('inStatus')}
        value={fromState}
        onChange={(key) => set({ fromState: key })}
      />
      <Row align="flex-end">
        <Stack fill>
          <NumberField
            label={t('after')}

            value={count}
            onChange={(typed) => wait(typed, unit)}
          />
        </Stack>
        <Stack fill>
          <Select
            label={t('unit')}
            isLabelHidden
            options={timeUnits.map((value) => ({ value, label: t(`units.${value}`) }))}
            value={unit}
            onChange={(chosen) => wait(count, chosen)}
          />
        </Stack>
      </Row>
      <Hint>{t('timerHint')}</Hint>
    </>
  );
}

function ButtonSettings({ trigger, set }: Props): ReactNode {
  const { t } = useTranslation('workflow');
  const { roles } = useChoices();
  return (
    <>
      <TextFields
        label={t('buttonLabel')}
        text={trigger.label}
        autoFocus={!trigger.label}
        onChange={(label) => set({ label })}
      />
      <StatusSelect
        label={t('inStatus')}
        any={t('anyOpenStatus')}
        value={trigger.fromState}
        onChange={(fromState) => set({ fromState })}
      />
      <TickList
        label={t('roles')}
        hint={t('rolesHint')}
        options={roles}
        chosen={trigger.allowedRoleIds ?? []}
        onChange={(ids) =>
          set({ allowedRoleIds: ids.filter((id) => roles.some((role) => role.id === id)) })
        }
      />
    </>
  );
}

export function TriggerPanel({ trigger }: { trigger: Trigger }): ReactNode {
  const { t } = useTranslation('workflow');
  const { changeTrigger, removeTrigger } = useWorkflowCommands();
  const set: Props['set'] = (change) => changeTrigger(trigger, change);
  const { kind } = trigger;
  return (
    <>
      <PanelHeading title={t(`triggers.${kind}`)} icon={TRIGGER_ICONS[kind]}>
        <IconButton label={t('deleteRule')} icon={Trash} onPress={() => removeTrigger(trigger)} />
      </PanelHeading>
      {kind === 'timer' && <TimerSettings trigger={trigger} set={set} />}
      {kind === 'manual' && <ButtonSettings trigger={trigger} set={set} />}
      {kind === 'statusChange' && (
        <>
          <StatusSelect
            label={t('fromStatus')}
            any={t('anyStatus')}
            value={trigger.fromState}
            onChange={(fromState) => set({ fromState })}
          />
          <StatusSelect
            label={t('toStatus')}
            any={t('anyStatus')}
            value={trigger.toState}
            onChange={(toState) => set({ toState })}
          />
        </>
      )}
      <Divider />
      <ConditionEditor
        title={t('onlyIf')}
        condition={trigger.condition}
        definition={useDefinition()}
        onChange={(condition) => set({ condition })}
      />
    </>
  );
}
