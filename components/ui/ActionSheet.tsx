import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import { RowGroup } from './Card';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

export type SheetAction = {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon: IconName;
  readonly isDestructive?: boolean;
  readonly disabled?: boolean;
  readonly onPress: () => void;
};

type ActionSheetProps = {
  readonly title: string;
  /** A false item is omitted, so that an action can be conditional. */
  readonly actions: readonly (SheetAction | false)[];
  readonly onClose: () => void;
};

/** A menu that closes itself before it runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <RowGroup>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.title}
                {...action}
                trailing={null}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </RowGroup>
    </BottomSheet>
  );
}
