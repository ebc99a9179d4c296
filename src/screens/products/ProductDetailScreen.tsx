import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DetailHeaderActions } from '../../components/DetailHeaderActions';
import { NotesSection } from '../../components/NotesSection';
import { PhotoSection } from '../../components/photos/PhotoSection';
import { ProductThumbnail } from '../../components/photos/ProductThumbnail';
import { QueryView } from '../../components/QueryView';
import { useRecordDeletion } from '../../components/useRecordDeletion';
import { findProductDetail, type ProductDetail } from '../../database/queries/products';
import { RETENTION_DAYS } from '../../domain/retention';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useDatabaseQuery } from '../../state/queries';
import { useFormatters } from '../../state/settings';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { LinkRow, Row } from '../../ui/Row';
import { ScrollContent } from '../../ui/Screen';
import { TileRow, VStack } from '../../ui/Stack';
import { StatTile } from '../../ui/StatTile';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme/tokens';

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>): ReactElement {
  const { id } = route.params;
  const query = useDatabaseQuery(['product', id], ({ database }) =>
    findProductDetail(database, id),
  );
  return <QueryView query={query}>{(detail) => <ProductContent {...detail} />}</QueryView>;
}

function ProductContent({ product, soldQuantity, revenue }: ProductDetail): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney, formatNumber } = useFormatters();
  const requestDeletion = useRecordDeletion();
  const { id, name, unitCost, sku, category } = product;
  const question = {
    message: t('products.deleteMessage', { dayCount: RETENTION_DAYS }),
    confirmLabel: t('common.delete'),
  };

  return (
    <ScrollContent>
      <DetailHeaderActions
        recordName={name}
        onEdit={() => navigation.navigate('ProductForm', { id })}
        menuActions={[
          {
            label: t('products.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => requestDeletion({ tableName: 'products', id, name, question }),
          },
        ]}
      />
      <VStack style={styles.heading}>
        <ProductThumbnail productId={id} size={96} />
        <Text role="heading" variant="title" isCentered selectable style={styles.name}>
          {name}
        </Text>
        <Text variant="heading" weight="regular" color="secondaryText" isTabular>
          {formatMoney(product.unitPrice)}
        </Text>
      </VStack>
      {!product.active && <Banner icon={EyeOff} message={t('products.inactiveMessage')} />}
      <TileRow>
        <StatTile label={t('products.revenue')} value={formatMoney(revenue)} />
        <StatTile label={t('products.sold')} value={formatNumber(soldQuantity)} />
      </TileRow>
      <Card>
        {category !== '' && <Row label={t('products.fields.category')} value={category} />}
        {sku !== '' && <Row label={t('products.fields.sku')} value={sku} />}
        {unitCost !== null && (
          <Row label={t('products.fields.unitCost')} value={formatMoney(unitCost)} />
        )}
        <LinkRow
          label={t('products.orders')}
          onPress={() =>
            navigation.navigate('FilteredOrders', { title: name, filter: { productId: id } })
          }
        />
      </Card>
      <NotesSection title={t('products.fields.stockNote')} notes={product.stockNote} />
      <PhotoSection ownerType="product" ownerId={id} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingBottom: spacing.xs },
  name: { marginTop: spacing.md, maxWidth: '100%' },
});
