import { ApiError } from '@intray/core/api/problems';
import { limits } from '@intray/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { useServices } from '../platform/services';
import { useErrorToast } from '../server/errors';
import { useChange } from '../server/routes';
import { useMember } from '../sign-in/queries';
import { Button } from '../ui/button';
import { Hint } from '../ui/labelled';
import { Row } from '../ui/layout';
import { Panel } from '../ui/panels';
import { ParsedField } from '../ui/parsed-field';
import { radius, useTheme } from '../ui/theme';

export function ColourField({
  value,
  onChange,
}: {
  value: string | null;
  onChange: (colour: string | null) => void;
}): ReactNode {
  const { t } = useTranslation('settings');
  const { colours, controlHeight: size } = useTheme();

  function parse(text: string): { value: string | null } | { error: string } {
    const digits = /^\s*#?([\da-f]{6})?\s*$/i.exec(text);
    return digits ? { value: digits[1] ? `#${digits[1]}` : null } : { error: t('notAColour') };
  }

  const swatch = (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.control,
        backgroundColor: value ?? colours.accent,
      }}
    />
  );
  return (
    <ParsedField
      label={t('colour')}
      hint={t('colourHint')}
      {...{ value, parse, onChange }}
      spell={(colour) => colour ?? ''}
      after={swatch}
    />
  );
}

export function LogoPanel(): ReactNode {
  const { t } = useTranslation(['settings', 'ui']);
  const services = useServices();
  const { logoPath } = useMember().organisation;
  const onError = useErrorToast();
  const removing = useChange((api) => api('DELETE /organisation/logo'), { onError });
  const choosing = useChange(
    async (api) => {
      const [file] = await services.pickFiles({ types: ['image/png', 'image/jpeg'] });
      if (file && file.size > limits.logoBytes) throw new ApiError('not_a_logo');
      if (file) await api('PUT /organisation/logo', { body: await file.bytes() });
    },
    { onError },
  );
  return (
    <Panel title={t('logo')}>
      <Hint>{t('logoHint')}</Hint>
      <Row wrap>
        {logoPath ? (
          <Image
            source={{ uri: services.serverUrl + logoPath }}
            alt={t('logo')}
            resizeMode="contain"
            style={{ width: 120, height: 48 }}
          />
        ) : null}
        <Button label={t('chooseLogo')} onPress={() => choosing.mutate()} />
        {logoPath ? <Button label={t('ui:delete')} onPress={() => removing.mutate()} /> : null}
      </Row>
    </Panel>
  );
}
