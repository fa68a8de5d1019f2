import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MATCH_FORMAT_RANGES, type MatchFormat } from '../../schemas/teams';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Stepper } from '../ui/Stepper';

type MatchFormatFieldsProps = {
  readonly value: MatchFormat;
  /** Receives only the three fields of MatchFormat, whatever else `value` holds. */
  readonly onChange: (value: MatchFormat) => void;
};

const FIELD_NAMES = ['playersPerSide', 'periodCount', 'periodMinutes'] as const;

export function MatchFormatFields({
  value: { playersPerSide, periodCount, periodMinutes },
  onChange,
}: MatchFormatFieldsProps): ReactElement {
  const { t } = useTranslation();
  const format = { playersPerSide, periodCount, periodMinutes };
  return (
    <RowGroup>
      {FIELD_NAMES.map((fieldName) => {
        const label = t(`teams.format.${fieldName}`);
        return (
          <ListRow
            key={fieldName}
            title={label}
            action={
              <Stepper
                label={label}
                value={format[fieldName]}
                {...MATCH_FORMAT_RANGES[fieldName]}
                onChange={(fieldValue) => onChange({ ...format, [fieldName]: fieldValue })}
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
