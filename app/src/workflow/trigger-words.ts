import type { Named } from '@intray/core/api/shapes';
import type { Design } from '@intray/core/forms/form-file';
import type { Trigger } from '@intray/core/workflow/schema';
import { findState } from '@intray/core/workflow/states';
import { useTranslation } from 'react-i18next';
import { useSentence } from '../conditions/sentence';
import { useReader } from '../submissions/reader';

export const MINUTES_IN = { days: 1440, hours: 60, minutes: 1 };
export const CLOCK_UNITS = ['days', 'hours', 'minutes'] as const;
export const timeUnits = ['workingDays', ...CLOCK_UNITS] as const;
export type TimeUnit = (typeof timeUnits)[number];

/** Returns a timer's delay in the largest unit that divides it evenly. */
export function getDelay({ workingDays, delayMinutes = 0 }: Trigger): {
  unit: TimeUnit;
  count: number;
} {
  if (workingDays) return { unit: 'workingDays', count: workingDays };
  const unit =
    CLOCK_UNITS.find((candidate) => delayMinutes % MINUTES_IN[candidate] === 0) ?? 'minutes';
  return { unit, count: delayMinutes / MINUTES_IN[unit] };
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

  function formatDelay(timer: Trigger): string {
    const { unit, count } = getDelay(timer);
    return t(`delays.${unit}`, { count });
  }

  function occasion(trigger: Trigger, { definition, workflow }: Design, manner: Manner): string {
    const { stress = String, roles = [] } = manner;
    const formatButtonLabel = manner.stress ?? ((text) => t('when.quoted', { text }));
    const { staffText } = readerOf(definition);
    const status = (key = ''): string => stress(staffText(findState(workflow, key)?.label) || '…');
    const [from, to] = [status(trigger.fromState), status(trigger.toState)];
    const allowed = roles
      .filter(({ id }) => trigger.allowedRoleIds?.includes(id))
      .map(({ name }) => stress(name));
    const statusPhrase = trigger.fromState ? t('when.in', { from }) : '';
    const actorPhrase =
      allowed.length > 0
        ? t('when.role', { roles: allowed.join(' / '), context: trigger.otherThan && 'second' })
        : t('when.someone', { context: trigger.otherThan && 'second' });
    switch (trigger.kind) {
      case 'correction':
      case 'correctionRequest':
        return t(`when.${trigger.kind}`, {
          correction: stress(t('when.aCorrection')),
          where: statusPhrase,
        });
      case 'submit':
        return t('when.submit', { submitted: stress(t('when.submitted')) });
      case 'timer':
        return (
          t(trigger.fromReceipt ? 'when.sinceReceipt' : 'when.timer', {
            delay: stress(formatDelay(trigger)),
            from,
            where: statusPhrase,
          }) + (trigger.isReminder ? ` ${t('when.reminder')}` : '')
        );
      case 'statusChange':
        return t('when.statusChange', {
          from: trigger.fromState ? t('when.from', { from }) : '',
          to: trigger.toState ? t('when.to', { to }) : '',
        });
      case 'manual':
        return t('when.manual', {
          who: actorPhrase,
          button: formatButtonLabel(staffText(trigger.label) || '…'),
          where: statusPhrase || t('when.inAnyOpenStatus'),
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
      if (trigger.kind === 'timer') return t('when.after', { delay: formatDelay(trigger) });
      if (trigger.kind === 'correction' || trigger.kind === 'correctionRequest')
        return t(`when.short.${trigger.kind}`);
      return trigger.condition ? conditionWords(trigger.condition, definition) : t('when.atOnce');
    },
  };
}
