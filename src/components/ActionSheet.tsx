import type { ReactElement } from 'react';

import { RowGroup } from './Card';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  isDestructive?: boolean;
  /** For an action that leads to another step of the same sheet. */
  keepsSheetOpen?: boolean;
}

interface ActionSheetProps extends Omit<SheetProps, 'children'> {
  /** False entries are skipped, so that an action can be written as `canEdit && {...}`. */
  actions: (SheetAction | false)[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <ActionRows actions={actions} onClose={sheetProps.onClose} />
    </Sheet>
  );
}

export function ActionRows({
  actions,
  onClose,
}: Pick<ActionSheetProps, 'actions' | 'onClose'>): ReactElement {
  return (
    <RowGroup>
      {actions.map(
        action =>
          action && (
            <ListRow
              key={action.label}
              title={action.label}
              leading={
                <IconTile
                  icon={action.icon}
                  tone={action.isDestructive ? 'danger' : 'accent'}
                  size={36}
                />
              }
              trailing={null}
              onPress={() => {
                if (!action.keepsSheetOpen) {
                  onClose();
                }
                action.onPress();
              }}
            />
          ),
      )}
    </RowGroup>
  );
}
