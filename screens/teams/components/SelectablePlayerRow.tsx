import type { ComponentProps, ReactElement } from 'react';

import { PlayerRow } from '../../../components/teams/PlayerRow';
import { Icon } from '../../../components/ui/Icon';

type SelectablePlayerRowProps = ComponentProps<typeof PlayerRow> & { readonly isSelected: boolean };

export function SelectablePlayerRow({
  isSelected,
  ...rowProps
}: SelectablePlayerRowProps): ReactElement {
  return (
    <PlayerRow
      accessibilityRole="checkbox"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'accentText' : 'outline'}
        />
      }
      {...rowProps}
    />
  );
}
