import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Product } from '../domain/entities';
import { useFormatters } from '../state/settings';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { ProductLine } from './ProductLine';

export function ProductRow({ product, ...row }: ListRowProps & { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const details = [!product.active && t('products.inactive'), product.category, product.sku];
  return (
    <ListRow {...row}>
      <ProductLine
        productId={product.id}
        name={product.name}
        description={details.filter(Boolean).join(' · ')}
        value={formatMoney(product.unitPrice)}
        isDimmed={!product.active}
      />
    </ListRow>
  );
}
