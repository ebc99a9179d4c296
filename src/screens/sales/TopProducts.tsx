import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductLine } from '../../components/ProductLine';
import type { ProductRevenue } from '../../database/queries/itemGroups';
import { useAppNavigation } from '../../navigation/routes';
import { useFormatters } from '../../state/settings';
import { Card, CardContent } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { RowButton } from '../../ui/Row';
import { Section } from '../../ui/Section';

export function TopProducts({
  products,
}: {
  products: readonly ProductRevenue[];
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const [bestProduct] = products;
  if (!bestProduct) return null;

  return (
    <Section title={t('sales.topProducts')}>
      <Card>
        {products.map(({ productId, liveProductId, name, revenue }) => {
          const line = (
            <ProductLine productId={productId} name={name} value={formatMoney(revenue)}>
              <ProgressBar fraction={revenue / bestProduct.revenue} hasTrack={false} />
            </ProductLine>
          );
          return liveProductId === null ? (
            <CardContent key={productId ?? name}>{line}</CardContent>
          ) : (
            <RowButton
              key={liveProductId}
              onPress={() => navigation.navigate('ProductDetail', { id: liveProductId })}
            >
              {line}
            </RowButton>
          );
        })}
      </Card>
    </Section>
  );
}
