import type { NavigationState } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useInboxes } from '../inboxes/queries';
import { useSettingsSections } from '../settings/sections';
import { useMember } from '../sign-in/queries';
import { Text } from '../ui/text';
import { themedStyles } from '../ui/theme';
import { AccountMenu, OrganisationMenu } from './account-menus';
import { useFormats } from './formats';
import { NavLink } from './nav-link';
import { to } from './routes';
import { useSections } from './sections';
import { whereaboutsIn } from './whereabouts';

function InboxLinks({ currentId }: { currentId: string | undefined }): ReactNode {
  const formats = useFormats();
  return useInboxes().data?.map(({ id, name, unread }) => (
    <NavLink
      key={id}
      label={name}
      destination={to.inbox({ inboxId: id })}
      isCurrent={id === currentId}
      count={unread > 0 ? formats.count(unread) : undefined}
    />
  ));
}

function SettingsLinks({ current }: { current: string | undefined }): ReactNode {
  return useSettingsSections().map(({ name, label }) => (
    <NavLink
      key={name}
      label={label}
      destination={to.settingsSection(name)}
      isCurrent={name === current}
    />
  ));
}

export function Sidebar({ state }: { state: NavigationState }): ReactNode {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const { trial } = useMember().organisation;
  const { top, bottom } = useSafeAreaInsets();
  const here = whereaboutsIn(state);
  return (
    <View
      role="navigation"
      aria-label={t('mainNavigation')}
      style={[styles.sidebar, { paddingTop: 12 + top, paddingBottom: 12 + bottom }]}
    >
      <OrganisationMenu />
      <ScrollView>
        {useSections().map(({ label, icon, home }) => (
          <Fragment key={home.screen}>
            <NavLink
              {...{ label, icon }}
              destination={home}
              isCurrent={home.screen === here.tab && !here.inboxId && !here.section}
            />
            {home.screen === 'InboxesTab' && <InboxLinks currentId={here.inboxId} />}
            {home.screen === 'SettingsTab' && here.tab === home.screen && (
              <SettingsLinks current={here.section} />
            )}
          </Fragment>
        ))}
      </ScrollView>
      {trial && (
        <Text variant="caption" ink="muted" style={styles.trial}>
          {t('trial', { count: trial.daysLeft })}
        </Text>
      )}
      <AccountMenu />
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  sidebar: {
    gap: 8,
    width: 224,
    paddingHorizontal: 12,
    borderEndWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.canvas,
  },
  trial: { paddingHorizontal: 10 },
}));
