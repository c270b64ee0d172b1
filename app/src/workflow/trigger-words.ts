import type { Named } from '@intray/core/api/shapes';
import type { Design } from '@intray/core/forms/form-file';
import type { Trigger } from '@intray/core/workflow/schema';
import { findState } from '@intray/core/workflow/states';
import { useTranslation } from 'react-i18next';
import { useSentence } from '../conditions/sentence';
import { useReader } from '../submissions/reader';

export const MINUTES_IN = { days: 1440, hours: 60, minutes: 1 };
export type TimeUnit = keyof typeof MINUTES_IN;
export const timeUnits = Object.keys(MINUTES_IN) as TimeUnit[];

export function largestUnitOf(minutes: number): TimeUnit {
  return timeUnits.find((unit) => minutes % MINUTES_IN[unit] === 0) ?? 'minutes';
}

interface Manner {
  /** Sets the parts apart that differ from rule to rule. */
  stress?: (part: string) => string;
  roles?: Named[];
}

interface TriggerWords {
  /** "When submitted, if Amount is over 1,000". */
  sentence: (trigger: Trigger, design: Design, manner?: Manner) => string;
  /** For an arrow of the diagram. */
  short: (trigger: Trigger, design: Design) => string;
}

export function useTriggerWords(): TriggerWords {
  const { t } = useTranslation('workflow');
  const readerOf = useReader();
  const conditionWords = useSentence();

  function delay({ delayMinutes = 0 }: Trigger): string {
    const unit = largestUnitOf(delayMinutes);
    return t(`delays.${unit}`, { count: delayMinutes / MINUTES_IN[unit] });
  }

  function occasion(
    trigger: Trigger,
    { definition, workflow }: Design,
    { stress = String, roles = [] }: Manner,
  ): string {
    const { staffText } = readerOf(definition);
    const status = (key = ''): string => stress(staffText(findState(workflow, key)?.label) || '…');
    const [from, to] = [status(trigger.fromState), status(trigger.toState)];
    const allowed = roles
      .filter(({ id }) => trigger.allowedRoleIds?.includes(id))
      .map(({ name }) => stress(name));
    switch (trigger.kind) {
      case 'submit':
        return t('when.submit', { submitted: stress(t('when.submitted')) });
      case 'timer':
        return t('when.timer', { delay: stress(delay(trigger)), from });
      case 'statusChange':
        return t('when.statusChange', {
          from: trigger.fromState ? t('when.from', { from }) : '',
          to: trigger.toState ? t('when.to', { to }) : '',
        });
      case 'manual':
        return t('when.manual', {
          who:
            allowed.length > 0 ? t('when.role', { roles: allowed.join(' / ') }) : t('when.someone'),
          button: stress(staffText(trigger.label) || '…'),
          where: trigger.fromState ? t('when.in', { from }) : '',
        });
    }
  }

  return {
    sentence(trigger, design, manner = {}) {
      const when = occasion(trigger, design, manner).replace(/ +/g, ' ').trim();
      const condition = trigger.condition && conditionWords(trigger.condition, design.definition);
      return condition
        ? t('when.if', { when, condition: manner.stress?.(condition) ?? condition })
        : when;
    },
    short(trigger, { definition }) {
      if (trigger.kind === 'manual') return readerOf(definition).staffText(trigger.label);
      if (trigger.kind === 'timer') return t('when.after', { delay: delay(trigger) });
      return trigger.condition ? conditionWords(trigger.condition, definition) : t('when.atOnce');
    },
  };
}
