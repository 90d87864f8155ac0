import { useMutation } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { hasErrorCode } from '~/shared/api';
import { useSessionStore } from '~/shared/session';

type SignedInAction = () => Promise<void>;

interface ActionRunner {
  runAction(action: SignedInAction): void;
  isPending: boolean;
  error: Error | null;
}

/** Runs an action that needs a session. Without one, it opens the sign-in and resumes afterwards. */
export function useSignedInAction(): ActionRunner {
  const sessionStore = useSessionStore();
  const interruptedAction = useRef<SignedInAction | null>(null);

  function openSignIn(action: SignedInAction): void {
    interruptedAction.current = action;
    router.navigate('/sign-in');
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: (action: SignedInAction) => action(),
    onError(actionError, action) {
      if (hasErrorCode(actionError, 'unauthorized')) openSignIn(action);
    },
  });

  useFocusEffect(
    useCallback(() => {
      const action = interruptedAction.current;
      if (!action || !sessionStore.getState().token) return;
      interruptedAction.current = null;
      mutate(action);
    }, [sessionStore, mutate])
  );

  return {
    runAction: (action) => (sessionStore.getState().token ? mutate(action) : openSignIn(action)),
    isPending,
    error,
  };
}
