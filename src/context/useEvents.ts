import type {RegisterStore} from '../services/RegisterStore';
import type {EventSummary} from '../types/booth';
import {useStoreQuery} from './useStoreQuery';

function listEvents(store: RegisterStore): Promise<EventSummary[]> {
  return store.listEvents();
}

/** Newest first. Nothing is read until the screen comes into view. */
export function useEvents(): EventSummary[] | undefined {
  return useStoreQuery(listEvents);
}
