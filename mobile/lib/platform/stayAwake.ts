import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { reportProblem } from '../crash';

const TAG = 'shift';

/** Keeps the screen on until the function that it returns is called. */
export function stayAwake(): () => void {
  activateKeepAwakeAsync(TAG).catch(reportProblem);
  return () => void deactivateKeepAwake(TAG).catch(reportProblem);
}
