import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { reportProblem } from '../crash';
import { hasUnsettled } from './journal';

/** For Sign-in, where nothing can be settled yet. */
export function useHasUnsettled(): boolean {
  const [found, setFound] = useState(false);
  useEffect(() => {
    hasUnsettled(AsyncStorage).then(setFound, reportProblem);
  }, []);
  return found;
}
