import type { Trigger } from '@intray/core/workflow/schema';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConditionEditor } from '../../conditions/condition-editor';
import { useDefinition } from '../../drafting/editor-context';
import { PanelHeading } from '../../drafting/panel-heading';
import { IconButton } from '../../ui/button';
import { Divider } from '../../ui/layout';
import { useWorkflowCommands } from '../commands';
import { TRIGGER_ICONS } from '../icons';
import type { TriggerProps } from './action-props';
import { ButtonSettings } from './button-settings';
import { StatusSelect } from './status-select';
import { TimerSettings } from './timer-settings';

export function TriggerPanel({ trigger }: { trigger: Trigger }): ReactNode {
  const { t } = useTranslation('workflow');
  const { changeTrigger, removeTrigger } = useWorkflowCommands();
  const set: TriggerProps['set'] = (change) => changeTrigger(trigger, change);
  const { kind } = trigger;
  return (
    <>
      <PanelHeading title={t(`triggers.${kind}`)} icon={TRIGGER_ICONS[kind]}>
        <IconButton label={t('deleteRule')} icon={Trash} onPress={() => removeTrigger(trigger)} />
      </PanelHeading>
      {kind === 'timer' && <TimerSettings trigger={trigger} set={set} />}
      {kind === 'manual' && <ButtonSettings trigger={trigger} set={set} />}
      {(kind === 'correction' || kind === 'correctionRequest') && (
        <StatusSelect
          label={t('inStatus')}
          any={t('anyOpenStatus')}
          value={trigger.fromState}
          onChange={(fromState) => set({ fromState })}
        />
      )}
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
