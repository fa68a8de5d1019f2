import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';

import { ListRow } from './ListRow';

type SwitchRowProps = {
  readonly title: string;
  readonly subtitle?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
};

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={<Switch accessibilityLabel={title} value={value} onValueChange={onChange} />}
    />
  );
}
