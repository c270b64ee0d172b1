import type { Preview } from '@intray/core/api/routes/workflows';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint } from '../ui/labelled';
import { Card } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { DocumentPreview } from './document-preview';

/** Renders the preview of one action. */
export function PreviewCard({
  preview,
  caption,
}: {
  preview: Preview;
  caption: string | undefined;
}): ReactNode {
  const { t } = useTranslation('workflow');
  const { colours } = useTheme();
  const { recipients, lines } = preview;
  const recipientLines = recipients ? [`${t('email.to')}: ${recipients.join(', ')}`] : [];
  return (
    <Card gap={1} role="status" style={{ padding: 12, backgroundColor: colours.canvas }}>
      <Hint>{caption}</Hint>
      <Text variant="strong" selectable>
        {preview.heading}
      </Text>
      <Hint>{[...recipientLines, ...lines].join('\n')}</Hint>
      {preview.file && <DocumentPreview name={preview.heading} file={preview.file} />}
      <Text selectable>{preview.body}</Text>
    </Card>
  );
}
