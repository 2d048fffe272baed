import { useEffect, useRef } from 'react';

import { showToast } from './toast';

/** Returns a mutation's `onError`, which shows `message` only when the form that would show the error is gone. */
export function useLateFailureToast(message: string): () => void {
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return () => {
    if (!isMountedRef.current) showToast({ message });
  };
}
