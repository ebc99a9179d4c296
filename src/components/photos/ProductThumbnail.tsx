import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';

import { findProductThumbnails } from '../../services/photos/listPhotos';
import { useDatabaseQuery } from '../../state/queries';
import { IconTile } from '../../ui/IconTile';
import { PhotoTile } from './PhotoTile';

interface ProductThumbnailProps {
  productId: string | null;
  size?: number;
}

/** The product's first photo, or a neutral tile. */
export function ProductThumbnail({ productId, size = 44 }: ProductThumbnailProps): ReactElement {
  const thumbnailUris = useDatabaseQuery(['thumbnail', productId], (context) =>
    findProductThumbnails(context, productId === null ? [] : [productId]),
  ).data;
  const uri = productId === null ? undefined : thumbnailUris?.[productId];
  return uri === undefined ? (
    <IconTile icon={Tag} tone="neutral" size={size} />
  ) : (
    <PhotoTile uri={uri} size={size} />
  );
}
