import type { Difference } from '@intray/core/api/routes/workflows';
import type { Action } from '@intray/core/workflow/schema';
import { findState } from '@intray/core/workflow/states';
import { useQuery } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../drafting/editor-context';
import { useNames } from '../drafting/names';
import { Loaded } from '../server/loaded';
import { useLink } from '../shell/links';
import { to } from '../shell/routes';
import { useApi } from '../sign-in/session';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Row, Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { useChoices } from './choices';
import { useWorkflow } from './commands';

function Example({
  item,
  onOpen,
}: {
  item: Difference['examples'][number];
  onOpen: () => void;
}): ReactNode {
  const link = useLink(to.inbox({ inboxId: item.inboxId, submissionId: item.id }));
  return (
    <Button
      variant="link"
      label={item.reference}
      {...link}
      onPress={(event) => {
        onOpen();
        link.onPress(event);
      }}
    />
  );
}

function DifferenceLine({
  difference,
  onClose,
}: {
  difference: Difference;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('workflow');
  const { kind, key, direction, count, examples } = difference;
  const { inboxes, users } = useChoices();
  const status = useNames().text(findState(useWorkflow(), key)?.label) || key;
  const name =
    kind === 'action'
      ? t(`actions.${key as Action['type']}`)
      : ([...inboxes, ...users].find(({ id }) => id === key)?.name ?? status);
  return (
    <Stack role="listitem">
      <Text variant="strong">
        {t(`replay.${kind}`, { amount: t(`replay.${direction}`, { count }), name })}
      </Text>
      <Row wrap style={{ columnGap: 16, rowGap: 0 }}>
        {examples.map((item) => (
          <Example key={item.id} item={item} onOpen={onClose} />
        ))}
      </Row>
    </Stack>
  );
}

export function ReplayDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('workflow', { keyPrefix: 'replay' });
  const api = useApi();
  const editor = useEditor();
  const { id } = editor.state().form;
  const query = useQuery({
    queryKey: ['replay', id],
    queryFn: () =>
      editor.saveOrThrow().then(() => api('POST /forms/{id}/replay', { params: { id } })),
    gcTime: 0,
  });
  return (
    <Dialog title={t('button')} width={600} onClose={onClose}>
      <Loaded query={query}>
        {({ total, differences }) => (
          <>
            <Text ink="muted">{total > 0 ? t('summary', { count: total }) : t('nothingYet')}</Text>
            {total > 0 && differences.length === 0 && (
              <Banner tone="green" icon={Check} message={t('same')} />
            )}
            <Stack role="list" gap={3}>
              {differences.map((difference, index) => (
                <DifferenceLine key={index} difference={difference} onClose={onClose} />
              ))}
            </Stack>
          </>
        )}
      </Loaded>
    </Dialog>
  );
}
