import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ORDER_SORTS, type OrderSort } from '../../../database/queries/orderLists';
import { TextButton } from '../../../ui/Button';
import { ChoiceSheet } from '../../../ui/overlay/ChoiceSheet';
import { useSheets } from '../../../ui/overlay/SheetHost';

interface SortButtonProps {
  sort: OrderSort;
  onSelect: (sort: OrderSort) => void;
}

export function SortButton({ sort, onSelect }: SortButtonProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useSheets();

  function openSortSheet(): void {
    openSheet(
      <ChoiceSheet
        title={t('orders.sortBy')}
        choices={ORDER_SORTS.map((value) => ({ value, label: t(`orders.sorts.${value}`) }))}
        selectedValue={sort}
        onSelect={onSelect}
      />,
    );
  }

  const label = t(`orders.sorts.${sort}`);
  return (
    <TextButton
      icon={ArrowUpDown}
      label={label}
      accessibilityLabel={`${t('orders.sortBy')}: ${label}`}
      onPress={openSortSheet}
    />
  );
}
