import { useCallback, useState } from 'react';

interface MenuTarget<Item> {
  /** Stays set while the sheet closes. */
  item: Item | undefined;
  isOpen: boolean;
  openMenu: (item: Item) => void;
  closeMenu: () => void;
}

/** The state of one menu that serves every row of a list. */
export function useMenuTarget<Item>(): MenuTarget<Item> {
  const [item, setItem] = useState<Item>();
  const [isOpen, setIsOpen] = useState(false);
  const openMenu = useCallback((nextItem: Item) => {
    setItem(nextItem);
    setIsOpen(true);
  }, []);
  return { item, isOpen, openMenu, closeMenu: () => setIsOpen(false) };
}
