import type { Step } from '@intray/core/designing/move';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/button';
import { Icon, type Glyph } from '../ui/icon';
import { flex, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';

interface Props {
  title: string;
  icon: Glyph;
  /** Buttons. */
  children?: ReactNode;
}

export function PanelHeading({ title, icon, children }: Props): ReactNode {
  return (
    <Row style={{ minHeight: useTheme().controlHeight, marginTop: -10, marginEnd: -8 }}>
      <Icon glyph={icon} ink="ink" />
      <Text variant="strong" level={2} numberOfLines={1} style={flex.fill}>
        {title}
      </Text>
      <Row gap={0}>{children}</Row>
    </Row>
  );
}

interface MoveProps {
  canMove: (step: Step) => boolean;
  onMove: (step: Step) => void;
}

export function MoveButtons({ canMove, onMove }: MoveProps): ReactNode {
  const { t } = useTranslation('designer');
  return (
    <>
      <IconButton
        label={t('moveUp')}
        icon={ArrowUp}
        disabled={!canMove(-1)}
        onPress={() => onMove(-1)}
      />
      <IconButton
        label={t('moveDown')}
        icon={ArrowDown}
        disabled={!canMove(1)}
        onPress={() => onMove(1)}
      />
    </>
  );
}
