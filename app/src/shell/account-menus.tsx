import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NewOrganisationDialog } from '../sign-in/new-organisation';
import { useEnterOrganisation, useMe, useMember, useSignOut } from '../sign-in/queries';
import { Avatar } from '../ui/avatar';
import { Icon } from '../ui/icon';
import { flex } from '../ui/layout';
import { Menu } from '../ui/menu';
import { Text } from '../ui/text';
import { radius, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';

export function OrganisationMenu(): ReactNode {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const { organisation } = useMember();
  const enter = useEnterOrganisation();
  const [isFounding, setIsFounding] = useState(false);
  const organisations = useMe().organisations.map(({ id, name }) => ({
    label: name,
    isChosen: id === organisation.id,
    onPress: () => enter.mutate(id),
  }));
  const founding = useMe().mayFound && {
    label: t('newOrganisation'),
    icon: Plus,
    onPress: () => setIsFounding(true),
  };

  return (
    <>
      <Menu label={t('organisations')} items={[...organisations, founding]}>
        {(opener) => (
          <Touchable {...opener} style={styles.opener}>
            <Avatar name={organisation.name} isOrganisation />
            <Text variant="strong" numberOfLines={1} style={flex.fill}>
              {organisation.name}
            </Text>
            <Icon glyph={ChevronsUpDown} ink="ink" size={14} />
          </Touchable>
        )}
      </Menu>
      {isFounding && <NewOrganisationDialog onClose={() => setIsFounding(false)} />}
    </>
  );
}

export function AccountMenu(): ReactNode {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const { email } = useMe();
  const { name } = useMember();
  const signOut = useSignOut();
  return (
    <Menu
      label={email}
      items={[{ label: t('signOut'), icon: LogOut, onPress: () => signOut.mutate() }]}
    >
      {(opener) => (
        <Touchable {...opener} style={styles.opener}>
          <Avatar name={name} />
          <Text variant="label" numberOfLines={1} style={flex.fill}>
            {email}
          </Text>
        </Touchable>
      )}
    </Menu>
  );
}

const useStyles = themedStyles(({ controlHeight }) => ({
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    minHeight: controlHeight + 2,
    paddingHorizontal: 7,
    borderRadius: radius.control,
  },
}));
