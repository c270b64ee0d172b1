import type { VersionSummary } from '@intray/core/api/routes/forms';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditorState } from '../drafting/editor-context';
import { Loaded } from '../server/loaded';
import { useFormats } from '../shell/formats';
import { Badge } from '../ui/badge';
import { EmptyState } from '../ui/empty-state';
import { Row } from '../ui/layout';
import { Table, TableRow, type Column } from '../ui/table';
import { Text } from '../ui/text';
import { useVersions } from './queries';
import { VersionDialog } from './version-dialog';

interface RowProps extends VersionSummary {
  columns: Column[];
  isLive: boolean;
  onPress: () => void;
}

function VersionRow({
  version,
  publishedAt,
  publishedBy,
  isLive,
  columns,
  onPress,
}: RowProps): ReactNode {
  const { t } = useTranslation('forms');
  const date = useFormats().dateAndTime(publishedAt);
  const title = (
    <Row>
      <Text variant="label">{t('versionNumber', { version })}</Text>
      {isLive && <Badge label={t('versions.live')} tone="green" />}
    </Row>
  );
  return (
    <TableRow
      columns={columns}
      onPress={onPress}
      cells={[title, date, publishedBy]}
      compact={{ title, titleEnd: date, detail: publishedBy }}
    />
  );
}

export function VersionsTab(): ReactNode {
  const { t } = useTranslation('forms');
  const form = useEditorState((state) => state.form);
  const columns: Column[] = [
    { title: t('columns.version'), width: 180 },
    { title: t('versions.published'), width: 180 },
    { title: t('versions.by') },
  ];
  const [open, setOpen] = useState<number>();
  return (
    <>
      <Loaded query={useVersions(form.id)}>
        {(versions) =>
          versions.length === 0 ? (
            <EmptyState icon={Layers} title={t('versions.none')} message={t('versions.noneHint')} />
          ) : (
            <Table
              columns={columns}
              items={versions}
              row={(one) => (
                <VersionRow
                  {...one}
                  columns={columns}
                  isLive={one === versions[0]}
                  onPress={() => setOpen(one.version)}
                />
              )}
            />
          )
        }
      </Loaded>
      {open !== undefined && <VersionDialog number={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}
