import type { PublishProblem, Subject } from '@intray/core/publishing/problems';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubjectName } from '../drafting/names';
import { Dialog } from '../ui/dialog';
import { Icon } from '../ui/icon';
import { Stack } from '../ui/layout';
import { Text } from '../ui/text';
import { radius, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';

interface Props {
  problems: PublishProblem[];
  onShow: (subject: Subject) => void;
  onClose: () => void;
}

export function ProblemsDialog({ problems, onShow, onClose }: Props): ReactNode {
  const { t } = useTranslation('publishing');
  const styles = useStyles();
  const nameOf = useSubjectName();
  return (
    <Dialog title={t('blocked', { count: problems.length })} width={540} onClose={onClose}>
      <Stack gap={2}>
        {problems.map(({ at, key, code, limit, message }, index) => (
          <Touchable key={index} onPress={() => onShow({ at, key })} style={styles.problem}>
            <Icon glyph={TriangleAlert} ink="danger" />
            <Stack fill>
              <Text variant="label" numberOfLines={2}>
                {nameOf({ at, key })}
              </Text>
              <Text ink="muted">{t(`problems.${code}`, { limit, message })}</Text>
            </Stack>
            <Icon glyph={ChevronRight} />
          </Touchable>
        ))}
      </Stack>
    </Dialog>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  problem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.control,
  },
}));
