import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppState, useAppStore } from '../../../hooks/useAppStore';
import { prepareSearch } from '../../../state/library/searchTactics';

/** Leaves the launch and the first rows to finish first. */
const START_DELAY_MS = 600;

/** Runs prepareSearch one step per timer task, so that touches are handled between the steps. */
export function usePreparedSearch(): void {
  const store = useAppStore();
  const { t } = useTranslation();
  // A first sync or an import adds tactics after the launch.
  const tacticCount = useAppState((state) => state.records.tactics.size);
  useEffect(() => {
    const steps = prepareSearch(store.getState(), t);
    let timer = setTimeout(function runStep() {
      if (!steps.next().done) timer = setTimeout(runStep, 0);
    }, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [store, t, tacticCount]);
}
