import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';
import { textFile } from '../platform/files';
import { useServices } from '../platform/services';
import { Button } from '../ui/button';
import { Row } from '../ui/layout';

export function QrCode({ url, name }: { url: string; name: string }): ReactNode {
  const { t } = useTranslation('forms');
  const services = useServices();
  const svg = renderSVG(url, { ecc: 'M', border: 4 });
  return (
    <Row wrap gap={4}>
      <View role="img" aria-label={t('share.qrCode')}>
        <SvgXml xml={svg} width={180} height={180} />
      </View>
      <Button
        label={t('share.saveQrCode')}
        icon={Download}
        onPress={() => void services.saveFile(textFile(`${name}.svg`, 'image/svg+xml', svg))}
      />
    </Row>
  );
}
