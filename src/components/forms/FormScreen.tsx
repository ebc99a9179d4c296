import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import type { AppContext } from '../../state/appContext';
import { useSnapshotQuery } from '../../state/queries';
import { FormScrollContent, ModalScreen } from '../../ui/Screen';
import { QueryView } from '../QueryView';

interface FormScreenProps {
  title: string;
  onSubmit: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function FormScreen({ title, onSubmit, footer, children }: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ModalScreen
      title={title}
      dismissAction={{ label: t('common.cancel'), onPress: () => navigation.goBack() }}
      confirmAction={{ label: t('common.save'), onPress: onSubmit }}
      footer={footer}
    >
      <FormScrollContent>{children}</FormScrollContent>
    </ModalScreen>
  );
}

interface FormLoaderProps<Data> {
  /** Resolves to `null` when the record to edit is gone. */
  load: (context: AppContext) => Promise<Data | null>;
  children: (data: Data) => ReactElement;
}

/** Loads what a modal starts from, once, and draws the states before that. */
export function FormLoader<Data>({ load, children }: FormLoaderProps<Data>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useSnapshotQuery(load);
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <ModalScreen
      title=""
      dismissAction={{ label: t('common.cancel'), onPress: () => navigation.goBack() }}
    >
      <QueryView query={query}>{children}</QueryView>
    </ModalScreen>
  );
}
