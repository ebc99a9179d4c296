import { createContext, use } from 'react';

import type { Dependencies } from '../platform/dependencies';
import type { ServiceContext } from '../services/serviceContext';

/** The dependencies and the open database. Screens pass it to services as their `context`. */
export type AppContext = Dependencies & ServiceContext;

export const AppContextProvider = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(AppContextProvider);
  if (!context) throw new Error('useAppContext requires an AppContextProvider');
  return context;
}
