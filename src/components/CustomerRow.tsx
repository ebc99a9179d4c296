import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomerSummary } from '../database/queries/customers';
import { Avatar } from '../ui/Avatar';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { VStack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface CustomerRowProps extends ListRowProps {
  customer: CustomerSummary;
}

export function CustomerRow({ customer, ...row }: CustomerRowProps): ReactElement {
  const { t } = useTranslation();
  const details = [
    customer.city || customer.region || customer.email || customer.phone,
    t('common.orderCount', { count: customer.orderCount }),
  ];
  return (
    <ListRow {...row}>
      <Avatar name={customer.name} isOnTint={row.isHighlighted && row.isChecked === undefined} />
      <VStack isFlexible>
        <Text weight="semibold" numberOfLines={1}>
          {customer.name}
        </Text>
        <Text variant="callout" color="secondaryText" numberOfLines={1}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </VStack>
    </ListRow>
  );
}
