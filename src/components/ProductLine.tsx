import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Figure } from '../ui/Figure';
import { HStack, SplitRow, VStack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ProductThumbnail } from './photos/ProductThumbnail';

interface ProductLineProps {
  /** `null` for a free-text line. */
  productId: string | null;
  name: string;
  /** Text is shown in the secondary colour. */
  description?: string | ReactElement;
  value: string;
  isDimmed?: boolean;
  showsFullName?: boolean;
  /** Spans the width below the name and value. */
  children?: ReactNode;
}

/** A product's thumbnail and name with one figure: the content of any row about a product. */
export function ProductLine(props: ProductLineProps): ReactElement {
  const { productId, name, description, value, isDimmed, showsFullName, children } = props;
  const color = isDimmed ? 'secondaryText' : 'text';
  return (
    <HStack gap="md" style={styles.line}>
      <ProductThumbnail productId={productId} />
      <VStack isFlexible gap="sm">
        <View>
          <SplitRow
            minLeadingWidth="45%"
            leading={
              <Text weight="medium" color={color} numberOfLines={showsFullName ? undefined : 2}>
                {name}
              </Text>
            }
            trailing={<Figure color={color}>{value}</Figure>}
          />
          {Boolean(description) && (
            <Text variant="callout" color="secondaryText" numberOfLines={2}>
              {description}
            </Text>
          )}
        </View>
        {children}
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({ line: { flexGrow: 1, flexShrink: 1 } });
