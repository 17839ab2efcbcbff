import { createContext } from 'react';
import type { Adapters } from '../adapters';
import { useRequiredContext } from './useRequiredContext';

export const AdaptersContext = createContext<Adapters | undefined>(undefined);

export function useAdapters(): Adapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}
