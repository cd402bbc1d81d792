import { startTransition, useEffect, useState, type PropsWithChildren } from 'react';

/**
 * Mounts `children` in a later, interruptible render. Unlike `useDeferredValue`, a nested instance
 * adds a further stage.
 */
export function DeferredContent({ children }: PropsWithChildren) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted ? children : null;
}
