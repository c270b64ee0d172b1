import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useLanguageName } from '../languages/names';
import type { ButtonProps } from '../ui/button';
import { MenuButton } from '../ui/menu';

interface Props extends Pick<ButtonProps, 'variant'> {
  languages: string[];
  language: string;
  onChange: (language: string) => void;
}

export function LanguageMenu({ languages, language, onChange, variant }: Props): ReactNode {
  const nameOf = useLanguageName();
  if (languages.length < 2) return null;
  const items = languages.map((tag) => ({
    label: nameOf(tag),
    isChosen: tag === language,
    onPress: () => onChange(tag),
  }));
  return <MenuButton variant={variant} label={nameOf(language)} icon={Languages} items={items} />;
}
