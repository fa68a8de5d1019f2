import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { ScorebookSettings } from '../schemas/scorebookSettings';
import { readScorebookSetting, writeScorebookSetting } from '../state/scorebook/scorebookSettings';
import { useAppStore } from './useAppStore';
import { useRunAction } from './useRunAction';

/** Returns a stored setting and its setter. The value is undefined while loading, and null if unset. */
export function useScorebookSetting<Name extends keyof ScorebookSettings>(
  name: Name,
  recordId: string,
): [ScorebookSettings[Name] | null | undefined, (value: ScorebookSettings[Name]) => void] {
  const store = useAppStore();
  const runAction = useRunAction();
  const [value, setValue] = useState<ScorebookSettings[Name] | null>();
  useFocusEffect(
    useCallback(() => {
      void runAction(async () => setValue(await readScorebookSetting(store, name, recordId)));
    }, [runAction, store, name, recordId]),
  );
  function saveValue(newValue: ScorebookSettings[Name]): void {
    setValue(newValue);
    void runAction(() => writeScorebookSetting(store, name, recordId, newValue));
  }
  return [value, saveValue];
}
