import i18next from 'i18next';
import { v5 as createNameUuid } from 'uuid';

import type { ChecklistItemDetail } from '../../../api/generated';
import { garage } from '../../../i18n/en/garage';

type StarterKey = keyof typeof garage.checklist.starter;

export interface ChecklistItem {
  id: string;
  label: string;
  checked: boolean;
}

// The id derives from the translation key, so renaming a key resets that item for every rider.
const STARTER_ITEMS = (Object.keys(garage.checklist.starter) as StarterKey[]).map(key => ({
  key,
  id: createNameUuid(`checklist-starter:${key}`, createNameUuid.URL),
}));

/** The rider's own items, newest first, then the starter items that they have not removed. */
export function listChecklistItems(storedItems: ChecklistItemDetail[]): ChecklistItem[] {
  const ownItems = storedItems.flatMap(({ id, label, checked, isDeleted }) =>
    label === null || isDeleted ? [] : { id, label, checked },
  );
  const starterItems = STARTER_ITEMS.flatMap(({ id, key }) => {
    const storedItem = storedItems.find(item => item.id === id);
    const label = i18next.t(`garage.checklist.starter.${key}`);
    return storedItem?.isDeleted ? [] : { id, label, checked: storedItem?.checked ?? false };
  });
  return [...ownItems.reverse(), ...starterItems];
}
