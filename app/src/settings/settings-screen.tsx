import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuditSection } from '../audit/audit-section';
import { DirectorySection } from '../directory/directory-section';
import { EncryptionSection } from '../encryption/encryption-section';
import { InboxesSection } from '../inboxes/settings/inboxes-section';
import { IntegrationsSection } from '../integrations/integrations-section';
import { GroupsSection } from '../people/groups-section';
import { RolesSection } from '../people/roles-section';
import { TokensSection } from '../people/tokens-section';
import { UsersSection } from '../people/users-section';
import { PrivacySection } from '../privacy/privacy-section';
import { Failure } from '../server/loaded';
import { OrganisationMenu } from '../shell/account-menus';
import { NavLink } from '../shell/nav-link';
import { to, type SettingsRoutes } from '../shell/routes';
import { Screen } from '../shell/screen';
import { Divider, Scroll } from '../ui/layout';
import { useTheme } from '../ui/theme';
import { AccountSection } from './account-section';
import { OrganisationSection } from './organisation-section';
import { useSettingsSections, type SectionName } from './sections';

const screens: Record<SectionName, ComponentType> = {
  account: AccountSection,
  organisation: OrganisationSection,
  users: UsersSection,
  groups: GroupsSection,
  roles: RolesSection,
  inboxes: InboxesSection,
  integrations: IntegrationsSection,
  directory: DirectorySection,
  encryption: EncryptionSection,
  api: TokensSection,
  privacy: PrivacySection,
  audit: AuditSection,
};

/** On a wide screen the sidebar lists the sections. */
function SectionList(): ReactNode {
  return (
    <Scroll gap={1}>
      <OrganisationMenu />
      <Divider />
      {useSettingsSections().map(({ name, ...link }) => (
        <NavLink key={name} {...link} destination={to.settingsSection(name)} isCurrent={false} />
      ))}
    </Scroll>
  );
}

export default function SettingsScreen({
  route,
}: NativeStackScreenProps<SettingsRoutes, 'Settings' | 'SettingsSection'>): ReactNode {
  const { t } = useTranslation('shell');
  const { isCompact } = useTheme();
  const asked = route.params?.section ?? (isCompact ? undefined : 'account');
  const section = useSettingsSections().find(({ name }) => name === asked);
  if (!section)
    return (
      <Screen title={t('settings')}>
        {asked ? <Failure code="forbidden" /> : <SectionList />}
      </Screen>
    );
  const Section = screens[section.name];
  return <Section />;
}
