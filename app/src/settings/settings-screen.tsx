import { interfaceLanguages } from '@intray/core/languages/interface-languages';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { languageName } from '../languages/names';
import { OrganisationMenu } from '../shell/account-menus';
import { Screen } from '../shell/screen';
import { useMe, useMember, useSetLanguage, useSignOut } from '../sign-in/queries';
import { Button } from '../ui/button';
import { Hint } from '../ui/labelled';
import { Card, Pane, Row, Scroll } from '../ui/layout';
import { Select } from '../ui/select';
import { Text } from '../ui/text';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'shell']);
  const me = useMe();
  const { trial } = useMember().organisation;
  const setLanguage = useSetLanguage();
  const signOut = useSignOut();
  const languages = interfaceLanguages.map((value) => ({
    value,
    label: languageName(value, value),
  }));
  return (
    <Screen title={t('shell:settings')}>
      <Pane ground="canvas">
        <Scroll maxWidth={560}>
          <Card>
            <Text variant="strong" level={2}>
              {t('account')}
            </Text>
            <Text>{me.email}</Text>
            <Select
              label={t('language')}
              options={[{ value: null, label: t('deviceLanguage') }, ...languages]}
              value={me.language}
              onChange={(language) => setLanguage.mutate(language)}
            />
            <Row>
              <Button label={t('shell:signOut')} icon={LogOut} onPress={() => signOut.mutate()} />
            </Row>
          </Card>
          <Card gap={2}>
            <Text variant="strong" level={2}>
              {t('organisation')}
            </Text>
            <OrganisationMenu />
            <Hint>{trial && t('shell:trial', { count: trial.daysLeft })}</Hint>
          </Card>
        </Scroll>
      </Pane>
    </Screen>
  );
}
