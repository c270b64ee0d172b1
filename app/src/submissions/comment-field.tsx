import { limits } from '@intray/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../ui/text-field';

export function CommentField(
  props: Pick<TextFieldProps, 'value' | 'onChange' | 'autoFocus'>,
): ReactNode {
  const { t } = useTranslation('submissions');
  return (
    <TextField
      label={t('comment')}
      hint={t('commentHint')}
      multiline
      autoFocus={!props.value}
      maxLength={limits.textLength}
      {...props}
    />
  );
}
