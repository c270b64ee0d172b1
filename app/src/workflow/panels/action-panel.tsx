import { stepItem } from '@intray/core/designing/move';
import { getFilledKeys, isCall } from '@intray/core/workflow/action-types';
import type { Action, Trigger } from '@intray/core/workflow/schema';
import Trash from 'lucide-react-native/icons/trash';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MoveButtons, PanelHeading } from '../../drafting/panel-heading';
import { IconButton } from '../../ui/button';
import { Switch } from '../../ui/switch';
import { actionSubject, useWorkflowCommands } from '../commands';
import { ACTION_ICONS } from '../icons';
import type { ActionProps } from './action-props';
import { DatabaseSettings } from './database-settings';
import { DocumentSettings } from './document-settings';
import { EmailSettings } from './email-settings';
import { AssignSettings, InboxSettings, StatusSettings } from './item-settings';
import { PluginSettings } from './plugin-settings';
import { WebServiceSettings } from './web-service-settings';

const settings: { [Type in Action['type']]: ComponentType<ActionProps<Type>> } = {
  setStatus: StatusSettings,
  inbox: InboxSettings,
  assign: AssignSettings,
  email: EmailSettings,
  document: DocumentSettings,
  webService: WebServiceSettings,
  dbWrite: DatabaseSettings,
  plugin: PluginSettings,
};

interface Props {
  trigger: Trigger;
  action: Action;
  index: number;
}

export function ActionPanel({ trigger, action, index }: Props): ReactNode {
  const { t } = useTranslation('workflow');
  const { changeTrigger } = useWorkflowCommands();
  const { actions } = trigger;
  const Settings = settings[action.type] as ComponentType<{
    params: object;
    set: (change: object) => void;
  }>;

  function replace(change: object, topic: string): void {
    changeTrigger(
      trigger,
      { actions: actions.map((one, at) => (at === index ? { ...action, ...change } : one)) },
      { topic },
    );
  }

  function updateParams(change: object): void {
    const updated = { ...action, params: { ...action.params, ...change } } as Action;
    // Later actions usually read the response values, so they must wait for them.
    const addsFirstFill = getFilledKeys(action).length === 0 && getFilledKeys(updated).length > 0;
    replace(
      addsFirstFill ? { ...updated, stopOnError: true } : updated,
      Object.keys(change).join(),
    );
  }

  return (
    <>
      <PanelHeading title={t(`actions.${action.type}`)} icon={ACTION_ICONS[action.type]}>
        <MoveButtons
          canMove={(step) => index + step in actions}
          onMove={(step) =>
            changeTrigger(
              trigger,
              { actions: stepItem(actions, index, step) },
              { select: actionSubject(trigger, index + step) },
            )
          }
        />
        <IconButton
          label={t('deleteAction')}
          icon={Trash}
          onPress={() =>
            changeTrigger(
              trigger,
              { actions: actions.filter((_, at) => at !== index) },
              { select: null },
            )
          }
        />
      </PanelHeading>
      <Settings params={action.params} set={updateParams} />
      {isCall(action) && (
        <Switch
          label={t('stopOnError')}
          hint={t('stopOnErrorHint')}
          isOn={Boolean(action.stopOnError)}
          onChange={(stopOnError) => replace({ stopOnError }, 'stopOnError')}
        />
      )}
    </>
  );
}
