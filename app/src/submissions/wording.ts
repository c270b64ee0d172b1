import { getChangedKeys } from '@intray/core/amending/diff';
import type { HistoryEntry } from '@intray/core/api/routes/submissions';
import { findField } from '@intray/core/forms/fields';
import type { Design } from '@intray/core/forms/form-file';
import type { Call } from '@intray/core/workflow/schema';
import { findState } from '@intray/core/workflow/states';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Link from 'lucide-react-native/icons/link';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';
import { useSentence } from '../conditions/sentence';
import { useMember } from '../sign-in/queries';
import type { Glyph } from '../ui/icon';
import { useFailureWords } from '../workflow/call-words';
import { ACTION_ICONS } from '../workflow/icons';
import { useTriggerWords } from '../workflow/trigger-words';
import { useReader } from './reader';

export interface Wording {
  icon: Glyph;
  text: string;
  /** A comment, or why something failed. */
  detail?: string;
  /** The rule that caused it. */
  cause?: string;
  isTrouble?: boolean;
}

/** Puts an entry of an item's history into the reader's language. */
export function useWording(design: Design): (entry: HistoryEntry) => Wording {
  const { t } = useTranslation(['submissions', 'workflow']);
  const { staffText, localise } = useReader()(design.definition);
  const conditionWords = useSentence();
  const triggerWords = useTriggerWords();
  const failureWords = useFailureWords();
  const me = useMember();
  const statusName = (key: string): string =>
    staffText(findState(design.workflow, key)?.label) || key;

  function call(entry: Extract<HistoryEntry, { event: 'called' }>): Wording {
    const type = entry.type as Call['type'];
    const detail = failureWords(entry);
    if (entry.ok)
      return {
        icon: ACTION_ICONS[type],
        text: entry.isSkipped
          ? t(type === 'email' ? 'workflow:noRecipient' : 'workflow:rowWasThere')
          : t(`done.${type}`),
        detail,
      };
    const names = { action: t(`workflow:actions.${type}`), minutes: entry.retryInMinutes };
    return {
      icon: TriangleAlert,
      isTrouble: true,
      detail,
      text: entry.retryInMinutes ? t('willRetry', names) : t('failedForGood', names),
    };
  }

  return (entry) => {
    const actor = {
      context: entry.actor?.id === me.id ? ('you' as const) : undefined,
      name: entry.actor?.name ?? '',
      about: entry.about ?? '…',
    };
    const trigger = design.workflow.triggers.find(
      ({ id }) => 'triggerId' in entry && id === entry.triggerId,
    );
    const cause = trigger && t('byRule', { rule: triggerWords.sentence(trigger, design) });
    switch (entry.event) {
      case 'submitted':
        return {
          icon: Send,
          text: t(entry.actor ? 'entered' : 'submitted', { ...actor, version: entry.version }),
        };
      case 'corrected': {
        const respondentTextKey =
          getChangedKeys(entry).length > 0 ? 'correctedByRespondent' : 'confirmedByRespondent';
        return { icon: Pencil, text: entry.actor ? t('corrected', actor) : t(respondentTextKey) };
      }
      case 'officeFilled':
        return {
          icon: Pencil,
          text: entry.actor ? t('officeFilled', actor) : t('officeFilledByRule'),
        };
      case 'outcomeDiffers':
        return { icon: TriangleAlert, text: t('outcomeDiffers'), cause, isTrouble: true };
      case 'correctionAsked': {
        const labels = entry.keys.map((key) =>
          localise(findField(design.definition, key)?.field.label),
        );
        return {
          icon: Undo2,
          text: t('correctionAsked', { ...actor, fields: labels.join(', ') }),
          detail: entry.text,
        };
      }
      case 'messaged':
        return { icon: Send, text: t('messaged', actor), detail: entry.text };
      case 'shared':
      case 'unshared':
        return {
          icon: Link,
          text: t(entry.event, { document: entry.document }),
          cause: entry.actor?.name,
        };
      case 'requestWithdrawn':
      case 'linkRevoked':
      case 'linkRenewed':
        return { icon: Link, text: t(entry.event), cause: entry.actor?.name };
      case 'upgraded':
        return {
          icon: GitBranch,
          text: t('upgraded', { version: entry.version, status: statusName(entry.to) }),
          cause: entry.actor?.name,
        };
      case 'claimed':
      case 'released':
        return {
          icon: UserCheck,
          text: entry.actor ? t(entry.event, actor) : t('releasedByRule'),
          cause,
        };
      case 'assigned':
      case 'moved':
        return {
          icon: ACTION_ICONS[entry.event === 'moved' ? 'inbox' : 'assign'],
          text: t(entry.event, actor),
          cause: cause ?? entry.actor?.name,
        };
      case 'retried':
      case 'dismissed':
      case 'cancelled':
      case 'acknowledged':
        return {
          icon: MousePointerClick,
          text: t('pressed', { ...actor, button: t(`commands.${entry.event}`) }),
        };
      case 'buttonPressed':
        return {
          icon: MousePointerClick,
          text: t('pressed', { ...actor, button: staffText(trigger?.label) }),
          detail: entry.comment,
        };
      case 'noted':
        return { icon: MessageSquare, text: t('noted', actor), detail: entry.text };
      case 'timerFired':
        return { icon: Clock, text: t('timerFired'), cause };
      case 'restSkipped':
      case 'loopStopped':
        return { icon: TriangleAlert, text: t(entry.event), cause, isTrouble: true };
      case 'changeDropped':
        return { icon: Flag, text: t('changeDropped', { status: statusName(entry.to) }), cause };
      case 'called':
        return { ...call(entry), cause };
      case 'statusChanged': {
        const status = statusName(entry.to);
        if (trigger?.kind !== 'submit' || !trigger.condition)
          return {
            icon: Flag,
            text: t('statusSet', { status }),
            detail: entry.reason,
            cause: entry.actor ? entry.reason && entry.actor.name : cause,
          };
        return {
          icon: GitBranch,
          text: t('statusSetBecause', {
            status,
            reason: conditionWords(trigger.condition, design.definition),
          }),
        };
      }
    }
  };
}
