import {
  startTransition,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

type Props = PropsWithChildren<{ fallback?: ReactNode }>;

/**
 * Mounts `children` in a later, interruptible render. Unlike `useDeferredValue`, a nested instance
 * adds a further stage.
 */
export function DeferredContent({ fallback = null, children }: Props) {
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => startTransition(() => setIsMounted(true)), []);
  return isMounted ? children : fallback;
}
