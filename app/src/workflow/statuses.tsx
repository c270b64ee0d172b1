import { limits } from '@intray/core/limits';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMay } from '../sign-in/queries';
import { Button } from '../ui/button';
import { Card, Row } from '../ui/layout';
import { NameDialog } from '../ui/name-dialog';
import { Switch } from '../ui/switch';
import { Text } from '../ui/text';
import { useWorkflow, useWorkflowCommands } from './commands';
import { Diagram } from './diagram';

function NewStatusDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('workflow');
  const { addState } = useWorkflowCommands();
  const [isFinal, setIsFinal] = useState(false);
  return (
    <NameDialog
      title={t('addStatus')}
      submitLabel={t('add')}
      onSubmit={(name) => addState(name, isFinal)}
      onClose={onClose}
    >
      <Switch label={t('final')} hint={t('finalHint')} isOn={isFinal} onChange={setIsFinal} />
    </NameDialog>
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
