import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';

/** Holds back navigation away from the screen while `hasUnsavedInput` is true. */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({ data }) =>
    setBlockedAction(data.action),
  );

  return {
    isAsking: blockedAction !== undefined,
    keepEditing: () => setBlockedAction(undefined),
    discardInput() {
      setBlockedAction(undefined);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
  };
}
