import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, useState, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';
import { Button, type ButtonProps } from './button';
import { OptionList, type ListOption } from './option-list';
import { Popover } from './popover';

export type MenuItem = ListOption | false | undefined;

interface Opener {
  ref: Ref<View>;
  'aria-haspopup': 'dialog';
  'aria-expanded': boolean;
  onPress: () => void;
}

interface Props {
  label: string;
  items: MenuItem[];
  /** Draws the control that opens the menu. */
  children: (opener: Opener) => ReactNode;
}

export function Menu({ label, items, children }: Props): ReactNode {
  const anchor = useRef<View>(null);
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const options = items.filter((item) => !!item);
  if (options.length === 0) return null;
  return (
    <>
      {children({
        ref: anchor,
        'aria-haspopup': 'dialog',
        'aria-expanded': isOpen,
        onPress: () => setIsOpen(true),
      })}
      {isOpen && (
        <Popover label={label} anchor={anchor} onClose={close}>
          <OptionList role="menu" label={label} options={options} onClose={close} />
        </Popover>
      )}
    </>
  );
}

type MenuButtonProps = Omit<ButtonProps, 'onPress'> & { items: MenuItem[] };

export function MenuButton({ items, ...button }: MenuButtonProps): ReactNode {
  return (
    <Menu label={button.label} items={items}>
      {(opener) => <Button {...button} {...opener} />}
    </Menu>
  );
}

/** The three dots. */
export function MoreMenu(props: MenuButtonProps): ReactNode {
  return <MenuButton variant="quiet" icon={Ellipsis} isIconOnly {...props} />;
}
