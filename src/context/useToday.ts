import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {dayOf} from '../domain/time';
import type {Day} from '../types/records';
import {deviceClock} from '../utils/clock';

// Polled, because one timer set for midnight misses sleep, a new time zone and a corrected clock.
const POLL_MS = 5_000;

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function today(): Day {
  return dayOf(deviceClock());
}

export function useToday(): Day {
  return useSyncExternalStore(watchClock, today);
}
