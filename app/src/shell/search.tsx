import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { IconButton } from '../ui/button';
import { Bar } from '../ui/header';
import { Stack } from '../ui/layout';
import { SearchField } from '../ui/search-field';
import { useTheme } from '../ui/theme';
import { useShortcuts } from './shortcuts';

const PAUSE_MS = 200;

interface ScreenSearch {
  text: string;
  inHeader: ReactNode;
  underHeader: ReactNode;
}

/** A screen's search. It lives in the URL, and reaches it once the typing pauses. */
export function useSearch(
  label: string,
  inUrl: string | undefined,
  setInUrl: (text: string | undefined) => void,
): ScreenSearch {
  const { t } = useTranslation();
  const { isCompact } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [pending, setPending] = useState<string>();
  const commit = useDebouncedCallback((typed: string) => {
    setInUrl(typed || undefined);
    setPending(undefined);
  }, PAUSE_MS);
  const text = pending ?? inUrl ?? '';

  function type(typed: string, staysOpen = true): void {
    setIsOpen(staysOpen);
    setPending(typed);
    commit(typed);
  }

  const input = useRef<TextInput>(null);
  useShortcuts({ '/': () => input.current?.focus() });
  const field = (
    <SearchField ref={input} label={label} value={text} onChange={type} autoFocus={isOpen} />
  );
  if (!isCompact)
    return { text, inHeader: <View style={{ width: 220 }}>{field}</View>, underHeader: null };
  return {
    text,
    inHeader: <IconButton label={label} icon={Search} onPress={() => setIsOpen(true)} />,
    underHeader: (isOpen || text !== '') && (
      <Bar>
        <Stack fill>{field}</Stack>
        <IconButton label={t('close')} icon={X} onPress={() => type('', false)} />
      </Bar>
    ),
  };
}
