import { limits } from '@intray/core/limits';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../designer/typed-fields';
import { Hint } from '../../ui/labelled';
import { Row, Stack } from '../../ui/layout';
import { Select } from '../../ui/select';
import { Switch } from '../../ui/switch';
import { delayOf, MINUTES_IN, timeUnits, type TimeUnit } from '../trigger-words';
import type { TriggerProps } from './action-props';
import { StatusSelect } from './status-select';

export function TimerSettings({ trigger, set }: TriggerProps): ReactNode {
  const { t } = useTranslation('workflow');
  const { fromState, fromReceipt, isReminder, workingDays, delayMinutes } = trigger;
  const [unit, setUnit] = useState(delayOf(trigger).unit);
  const count =
    unit === 'workingDays' ? workingDays : delayMinutes && delayMinutes / MINUTES_IN[unit];

  function wait(typed: number | undefined, chosen: TimeUnit): void {
    const whole = (factor: number, most: number): number | undefined =>
      typed && Math.min(most, Math.round(Math.max(0, typed) * factor));
    setUnit(chosen);
    set(
      chosen === 'workingDays'
        ? { delayMinutes: undefined, workingDays: whole(1, limits.workingDays) }
        : { delayMinutes: whole(MINUTES_IN[chosen], limits.delayMinutes), workingDays: undefined },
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
          <NumberField label={t('after')} value={count} onChange={(typed) => wait(typed, unit)} />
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
