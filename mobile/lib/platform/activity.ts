import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

const STORAGE_KEY = 'activeAt';

// The date runs on through sleep and restarts, and the timer whatever the date is set to.
let last = { date: Date.now(), timer: performance.now() };
let savedDate = 0;

/** Someone has touched the screen, pressed a key or presented a card. */
export function noteActivity(): void {
  last = { date: Date.now(), timer: performance.now() };
}

export function idleMs(): number {
  return Math.max(Date.now() - last.date, performance.now() - last.timer);
}

/** How many times the tablet has since been left alone for this long. */
export function useTimesLeftAlone(forMs: number): number {
  const [times, setTimes] = useState(0);
  useEffect(() => {
    let wasAlone = idleMs() >= forMs;
    const timer = setInterval(() => {
      const isAlone = idleMs() >= forMs;
      if (isAlone && !wasAlone) setTimes((before) => before + 1);
      wasAlone = isAlone;
    }, 1000);
    return () => clearInterval(timer);
  }, [forMs]);
  return times;
}

export async function saveActivity(): Promise<void> {
  if (savedDate === last.date) return;
  savedDate = last.date;
  await AsyncStorage.setItem(STORAGE_KEY, String(savedDate));
}

/** A restart is no sign that anyone is there. */
export async function restoreActivity(): Promise<void> {
  last = { ...last, date: Number(await AsyncStorage.getItem(STORAGE_KEY)) || last.date };
}
