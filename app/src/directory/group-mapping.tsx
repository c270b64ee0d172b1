import { limits } from '@intray/core/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { useErrorText } from '../server/errors';
import { useRead } from '../server/routes';
import { Hint } from '../ui/labelled';
import { Stack } from '../ui/layout';
import { TextField } from '../ui/text-field';
import { Tick } from '../ui/tick';

interface Props {
  value: string;
  onChange: (dn: string) => void;
}

function Suggestions({ value, onChange }: Props): ReactNode {
  const [q] = useDebounce(value.slice(0, limits.nameLength), 300);
  const { data, error } = useRead('GET /directory/groups', { query: { q } });
  return (
    <>
      <Hint>{useErrorText(error)}</Hint>
      {data?.items.slice(0, 8).map(({ dn, name }) => (
        <Tick
          key={dn}
          role="radio"
          label={name}
          remark={dn}
          isChecked={false}
          onPress={() => onChange(dn)}
        />
      ))}
    </>
  );
}

/** Ties a group to one of the directory's. Without a directory it shows nothing. */
export function GroupMapping(props: Props): ReactNode {
  const { t } = useTranslation('directory');
  const type = useRead('GET /directory').data?.directory?.type;
  if (!type) return null;
  return (
    <Stack gap={1}>
      <TextField
        label={t('group')}
        hint={t(type === 'ldap' ? 'groupHint' : 'claimHint')}
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
      />
      {type === 'ldap' && /^[^=]+$/.test(props.value) && <Suggestions {...props} />}
    </Stack>
  );
}
