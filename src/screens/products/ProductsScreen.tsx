import Coffee from 'lucide-react-native/icons/coffee';
import Gem from 'lucide-react-native/icons/gem';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '../../components/PagedList';
import { ProductRow } from '../../components/ProductRow';
import { listProducts } from '../../database/queries/products';
import { useDetailPane } from '../../navigation/detailPane';
import { useAppNavigation } from '../../navigation/routes';
import { useListState } from '../../state/listState';
import { usePagedQuery } from '../../state/queries';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { SearchBar } from '../../ui/fields/SearchField';
import { RootScreen } from '../../ui/Screen';

export function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openDetail, openRecordId } = useDetailPane();
  const [searchText, setSearchText] = useListState('searchText', '');
  const query = usePagedQuery(['products', searchText], ({ database }, range) =>
    listProducts(database, { searchText, includesInactive: true }, range),
  );
  const hasProducts = searchText !== '' || query.isPlaceholderData || Boolean(query.data?.length);

  function openNewProduct(): void {
    // The search would hide the new product.
    setSearchText('');
    navigation.navigate('ProductForm', {});
  }

  return (
    <RootScreen
      title={t('products.title')}
      actions={
        <IconButton
          variant="filled"
          icon={Plus}
          label={t('products.new')}
          onPress={openNewProduct}
        />
      }
    >
      {hasProducts && (
        <SearchBar label={t('products.search')} value={searchText} onChangeText={setSearchText} />
      )}
      <PagedList
        query={query}
        searchText={searchText}
        renderItem={(product) => (
          <ProductRow
            product={product}
            isHighlighted={product.id === openRecordId}
            onPress={() => openDetail('ProductDetail', { id: product.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={Tag}
            sideIcons={[Coffee, Gem]}
            title={t('products.emptyTitle')}
            message={t('products.emptyMessage')}
          >
            <Button icon={Plus} label={t('products.add')} onPress={openNewProduct} />
          </EmptyState>
        }
      />
    </RootScreen>
  );
}
