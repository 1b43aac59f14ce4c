import { useEffect, useState } from 'react';
import { reportProblem } from '../crash';
import { durable } from '../storage/durable';
import { hasUnsettled } from './journal';

/** For Sign-in, where nothing can be settled yet. */
export function useHasUnsettled(): boolean {
  const [found, setFound] = useState(false);
  useEffect(() => {
    hasUnsettled(durable).then(setFound, reportProblem);
  }, []);
  return found;
}
