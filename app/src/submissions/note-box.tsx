import type { Submission } from '@intray/core/api/routes/submissions';
import { limits } from '@intray/core/limits';
import Send from 'lucide-react-native/icons/send';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useIsOnline } from '../server/connection';
import { useErrorText } from '../server/errors';
import { useShortcuts } from '../shell/shortcuts';
import { IconButton } from '../ui/button';
import { Stack } from '../ui/layout';
import { TextField } from '../ui/text-field';
import { useTheme } from '../ui/theme';
import { useUnsentText } from './unsent-text';
import { useCommand } from './use-command';

export function NoteBox({ submission }: { submission: Submission }): ReactNode {
  const { t } = useTranslation('submissions');
  const { colours } = useTheme();
  const input = useRef<TextInput>(null);
  const [text = '', setText] = useUnsentText(`note ${submission.id}`);
  const { mutateAsync, isPending, error } = useCommand(submission);
  const canSend = useIsOnline() && text.trim() !== '' && !isPending;
  useShortcuts({ n: () => input.current?.focus() });

  function add(): void {
    // A failure shows beside the box, which keeps its text.
    if (canSend)
      mutateAsync({ kind: 'note', text }).then(
        () => setText(undefined),
        () => undefined,
      );
  }

  return (
    <Stack fill>
      <TextField
        ref={input}
        label={t('note')}
        isLabelHidden
        placeholder={t('note')}
        placeholderTextColor={colours.muted}
        error={useErrorText(error)}
        maxLength={limits.textLength}
        enterKeyHint="send"
        value={text}
        onChange={setText}
        onSubmitEditing={add}
        after={
          text !== '' && (
            <IconButton label={t('addNote')} icon={Send} disabled={!canSend} onPress={add} />
          )
        }
      />
    </Stack>
  );
}
