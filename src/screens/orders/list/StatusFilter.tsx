import { sum } from 'es-toolkit/math/sum';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Status } from '../../../domain/entities';
import { useFormatters } from '../../../state/settings';
import { ChipRow, FilterChip } from '../../../ui/Chip';

interface StatusFilterProps {
  statuses: readonly Status[];
  statusCounts: Record<string, number>;
  /** `undefined` selects all statuses. */
  selectedStatusId: string | undefined;
  onSelect: (statusId: string | undefined) => void;
}

/** Memoised, because its parent renders for each search keystroke. */
export const StatusFilter = memo(function StatusFilter(props: StatusFilterProps): ReactElement {
  const { statuses, statusCounts, selectedStatusId, onSelect } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <ChipRow>
      <FilterChip
        label={t('orders.all')}
        count={formatNumber(sum(Object.values(statusCounts)))}
        isSelected={selectedStatusId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {statuses.map(({ id, name }) => (
        <FilterChip
          key={id}
          label={name}
          count={formatNumber(statusCounts[id] ?? 0)}
          isSelected={id === selectedStatusId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipRow>
  );
});
