import { useEffect } from 'react';

const activeTags = new Set();

export function useKeepAwake(tag) {
  useEffect(() => {
    activeTags.add(tag);
    return () => void activeTags.delete(tag);
  }, [tag]);
}

export function isScreenKeptAwake() {
  return activeTags.size > 0;
}
