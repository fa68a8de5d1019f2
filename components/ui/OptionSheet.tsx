import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import { RowGroup } from './Card';
import type { SelectionProps } from './Chip';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

type OptionSheetProps<Value> = SelectionProps<Value> & {
  readonly title: string;
  readonly onClose: () => void;
};

/** Picks one option, then closes. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            title={option.label}
            accessibilityRole="radio"
            aria-checked={option.value === value}
            trailing={option.value === value ? <Icon name="checkmark" color="accentText" /> : null}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
