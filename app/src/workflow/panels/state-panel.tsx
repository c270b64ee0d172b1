import { usesOfState } from '@intray/core/designing/uses';
import type { State } from '@intray/core/workflow/schema';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleting } from '../../drafting/delete-button';
import { PanelHeading } from '../../drafting/panel-heading';
import { TextFields } from '../../drafting/text-fields';
import { IconButton } from '../../ui/button';
import { Hint } from '../../ui/labelled';
import { Divider } from '../../ui/layout';
import { toneOf, tones } from '../../ui/palette';
import { Select } from '../../ui/select';
import { Switch } from '../../ui/switch';
import { useWorkflowCommands } from '../commands';

export function StatePanel({ state }: { state: State }): ReactNode {
  const { t } = useTranslation(['workflow', 'ui']);
  const { changeState, removeState } = useWorkflowCommands();
  const { ask, question } = useDeleting(
    (design) => usesOfState(design, state.key),
    () => removeState(state),
  );
  const set = (change: Partial<State>): void => changeState(state, change);
  return (
    <>
      <PanelHeading title={t('status')} icon={Flag}>
        <IconButton label={t('deleteStatus')} icon={Trash} onPress={ask} />
      </PanelHeading>
      <TextFields label={t('ui:name')} text={state.label} onChange={(label) => set({ label })} />
      <Select
        label={t('colour')}
        options={tones.map((value) => ({ value, label: t(`colours.${value}`) }))}
        value={toneOf(state.colour)}
        onChange={(colour) => set({ colour })}
      />
      <Switch
        label={t('initial')}
        hint={t('initialHint')}
        isOn={Boolean(state.isInitial)}
        onChange={(isInitial) => set({ isInitial })}
      />
      <Switch
        label={t('final')}
        hint={t('finalHint')}
        isOn={Boolean(state.isFinal)}
        onChange={(isFinal) => set({ isFinal })}
      />
      <Divider />
      <Hint>{t('publicLabelHint')}</Hint>
      <TextFields
        label={t('publicLabel')}
        text={state.publicLabel}
        onChange={(publicLabel) => set({ publicLabel })}
      />
      {question}
    </>
  );
}
