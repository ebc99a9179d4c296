import { createContext, use } from 'react';

import type { StackRoutes } from './routes';

/** How a tab's list opens a screen: pushed in a narrow window, beside the list in a wide one. */
export interface DetailPane {
  /** The id of the record shown beside the list, if any. */
  openRecordId: string | undefined;
  openDetail: <Name extends keyof StackRoutes>(name: Name, params?: StackRoutes[Name]) => void;
}

export const DetailPaneContext = createContext<DetailPane | null>(null);

export function useDetailPane(): DetailPane {
  const detailPane = use(DetailPaneContext);
  if (!detailPane) throw new Error('useDetailPane requires a TabStack');
  return detailPane;
}
