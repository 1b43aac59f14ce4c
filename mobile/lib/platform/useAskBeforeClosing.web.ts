import { useEffect } from 'react';

const ask = (event: Event): void => event.preventDefault();

/** Has the browser ask before it reloads or leaves the page. */
export function useAskBeforeClosing(hasUnsavedWork: boolean): void {
  useEffect(() => {
    if (!hasUnsavedWork) return undefined;
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsavedWork]);
}
