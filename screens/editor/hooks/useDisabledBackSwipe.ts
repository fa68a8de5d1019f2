import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/** The back swipe of iOS would take over drags that start near the left edge. */
export function useDisabledBackSwipe(): void {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
}
