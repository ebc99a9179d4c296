import { CommonActions, type NavigationAction, type Route } from '@react-navigation/native';
import { createContext, use, useMemo, type ReactElement, type ReactNode } from 'react';

import { useLayout } from '../ui/theme/useLayout';
import type { StackRoutes } from './routes';

/** How a tab's list opens a screen: pushed in a narrow window, beside the list in a wide one. */
interface DetailPane {
  /** The id of the record shown beside the list, if any. */
  openRecordId: string | undefined;
  openDetail: <Name extends keyof StackRoutes>(name: Name, params?: StackRoutes[Name]) => void;
}

const DetailPaneContext = createContext<DetailPane | null>(null);

interface DetailPaneProviderProps {
  /** The routes of the tab's stack. */
  routes: readonly Route<string>[];
  navigation: { dispatch: (action: NavigationAction) => void };
  children: ReactNode;
}

/** Keeps its value across navigations that leave the open record alone, so the list stays as it is. */
export function DetailPaneProvider(props: DetailPaneProviderProps): ReactElement {
  const { routes, navigation, children } = props;
  const { isWide } = useLayout();
  const [rootRoute, detailRoute] = routes;
  const rootKey = rootRoute?.key;
  const detailParams: { id?: string } | undefined = detailRoute?.params;
  const openRecordId = isWide ? detailParams?.id : undefined;

  const detailPane = useMemo<DetailPane>(
    () => ({
      openRecordId,
      openDetail: (name, params) =>
        navigation.dispatch(
          CommonActions.reset({
            index: 1,
            routes: [
              { name: 'Root', key: rootKey },
              { name, params },
            ],
          }),
        ),
    }),
    [openRecordId, rootKey, navigation],
  );
  return <DetailPaneContext value={detailPane}>{children}</DetailPaneContext>;
}

export function useDetailPane(): DetailPane {
  const detailPane = use(DetailPaneContext);
  if (!detailPane) throw new Error('useDetailPane requires a DetailPaneProvider');
  return detailPane;
}
