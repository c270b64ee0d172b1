import { limits } from '@intray/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '../../ui/labelled';
import { Row, Stack } from '../../ui/layout';
import { Select } from '../../ui/select';
import { Switch } from '../../ui/switch';
import { NumberField } from '../../ui/typed-fields';
import { getDelay, MINUTES_IN, timeUnits, type TimeUnit } from '../trigger-words';
import type { TriggerProps } from './action-props';
import { StatusSelect } from './status-select';

export function TimerSettings({ trigger, set }: TriggerProps): ReactNode {
  const { t } = useTranslation('workflow');
  const { fromState, fromReceipt, isReminder, workingDays, delayMinutes } = trigger;
  const [unit, setUnit] = useState(getDelay(trigger).unit);
  const count =
    unit === 'workingDays' ? workingDays : delayMinutes && delayMinutes / MINUTES_IN[unit];

  function setDelay(input: number | undefined, selected: TimeUnit): void {
    const scaleAndClamp = (factor: number, max: number): number | undefined =>
      input && Math.min(max, Math.round(Math.max(0, input) * factor));
    setUnit(selected);
    set(
      selected === 'workingDays'
        ? { delayMinutes: undefined, workingDays: scaleAndClamp(1, limits.workingDays) }
        : {
            delayMinutes: scaleAndClamp(MINUTES_IN[selected], limits.delayMinutes),
            workingDays: undefined,
          },
    );
  }

  return (
    <>
      <StatusSelect
        label={t('inStatus')}
        any={fromReceipt ? t('anyOpenStatus') : undefined}
        value={fromState}
        onChange={(key) => set({ fromState: key })}
      />
      <Row align="flex-end">
        <Stack fill>
          <NumberField
            label={t('after')}
            value={count}
            onChange={(input) => setDelay(input, unit)}
          />
        </Stack>
        <Stack fill>
          <Select
            label={t('unit')}
            isLabelHidden
            options={timeUnits.map((value) => ({ value, label: t(`units.${value}`) }))}
            value={unit}
            onChange={(selected) => setDelay(count, selected)}
          />
        </Stack>
      </Row>
      <Hint>{unit === 'workingDays' && t('workingDaysHint')}</Hint>
      <Switch
        label={t('fromReceipt')}
        hint={t('fromReceiptHint')}
        isOn={Boolean(fromReceipt)}
        onChange={(isOn) => set({ fromReceipt: isOn })}
      />
      <Switch
        label={t('isReminder')}
        hint={t('isReminderHint')}
        isOn={Boolean(isReminder)}
        onChange={(isOn) => set({ isReminder: isOn })}
      />
    </>
  );
}
