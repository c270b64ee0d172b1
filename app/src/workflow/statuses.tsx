import { limits } from '@intray/core/limits';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMay } from '../sign-in/queries';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { Card, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { useWorkflow, useWorkflowCommands } from './commands';
import { Diagram } from './diagram';

function NewStatusDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['workflow', 'ui']);
  const { addState } = useWorkflowCommands();
  const [name, setName] = useState('');

  function add(): void {
    if (!name.trim()) return;
    addState(name);
    onClose();
  }

  return (
    <Dialog
      title={t('addStatus')}
      action={{ label: t('add'), disabled: !name.trim(), onPress: add }}
      onClose={onClose}
    >
      <TextField
        label={t('ui:name')}
        value={name}
        onChange={setName}
        onSubmitEditing={add}
        maxLength={limits.nameLength}
        autoFocus
      />
    </Dialog>
  );
}

export function Statuses(): ReactNode {
  const { t } = useTranslation('workflow');
  const [isAdding, setIsAdding] = useState(false);
  const isFull = useWorkflow().states.length >= limits.states;
  return (
    <Card gap={2}>
      <Row justify="space-between">
        <Text variant="strong" level={2}>
          {t('statuses')}
        </Text>
        {useMay('design') && (
          <Button
            label={t('addStatus')}
            icon={Plus}
            disabled={isFull}
            onPress={() => setIsAdding(true)}
          />
        )}
      </Row>
      <Diagram />
      {isAdding && <NewStatusDialog onClose={() => setIsAdding(false)} />}
    </Card>
  );
}
