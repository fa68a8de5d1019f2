import { useDeferredValue, useMemo, useState } from 'react';

import type { TacticFilter } from '../../domain/library/tacticSearch';
import { TACTIC_TYPES, type TacticType } from '../../schemas/library';

export type TacticFilterState = {
  readonly query: string;
  readonly selectedType: TacticType | null;
  readonly allowedTypes: readonly TacticType[];
  /** Follows the inputs in a lower-priority render, so typing never waits for the result rows. */
  readonly filter: TacticFilter;
  readonly isActive: boolean;
  readonly setQuery: (query: string) => void;
  readonly setSelectedType: (type: TacticType | null) => void;
  readonly clearFilter: () => void;
};

export function useTacticFilter(types: readonly TacticType[] = TACTIC_TYPES): TacticFilterState {
  const [allowedTypes] = useState(types);
  const [query, setQuery] = useState('');
  const [selectedType, setSelectedType] = useState<TacticType | null>(null);
  const filter = useDeferredValue(
    useMemo(
      () => ({ query, types: selectedType ? [selectedType] : allowedTypes }),
      [query, selectedType, allowedTypes],
    ),
  );
  return {
    query,
    selectedType,
    allowedTypes,
    filter,
    isActive: filter.query.trim() !== '' || filter.types !== allowedTypes,
    setQuery,
    setSelectedType,
    clearFilter() {
      setQuery('');
      setSelectedType(null);
    },
  };
}
