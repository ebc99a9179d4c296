import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fitContainer } from 'react-native-zoom-toolkit';

import type { DisplayedPhoto } from '../../services/photos/listPhotos';
import { EmptyStateContent } from '../../ui/EmptyState';

interface FullPhotoProps {
  photo: DisplayedPhoto;
  bounds: { width: number; height: number };
}

/** Takes exactly the size of the fitted image, which is how far a zoomed photo can be panned. */
export function FullPhoto({ photo: { uri, caption }, bounds }: FullPhotoProps): ReactElement {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);

  if (uri === null) {
    return (
      <EmptyStateContent
        icon={CloudDownload}
        title={t('photos.missingTitle')}
        message={t('photos.missingMessage')}
      />
    );
  }
  if (hasFailed) return <EmptyStateContent icon={ImageOff} title={t('photos.damagedTitle')} />;
  return (
    <Image
      source={{ uri }}
      alt={caption || t('photos.photo')}
      contentFit="contain"
      allowDownscaling={false}
      cachePolicy="memory"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setHasFailed(true)}
      style={fitContainer(aspectRatio, bounds)}
    />
  );
}
