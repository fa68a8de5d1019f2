import { useNavigation } from '@react-navigation/native';

import { useAppStore } from '../../../hooks/useAppStore';
import { useRunAction } from '../../../hooks/useRunAction';
import { assertWithinPlan } from '../../../state/subscription/assertWithinPlan';

/** Checks the plan first, so that nobody fills in a form that cannot be saved. */
export function useOpenTeamForm(copySourceTeamId?: string): () => void {
  const store = useAppStore();
  const navigation = useNavigation();
  const runAction = useRunAction();
  return () =>
    void runAction(() => {
      assertWithinPlan(store, 'teams');
      navigation.navigate('TeamForm', { copySourceTeamId });
    });
}
