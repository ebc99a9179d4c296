import { Image } from 'expo-image';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';

import { IconTile } from '../../ui/IconTile';
import { radii } from '../../ui/theme/tokens';

interface PhotoTileProps {
  /** `null` while the file is not on this device. */
  uri: string | null;
  size: number;
}

export function PhotoTile({ uri, size }: PhotoTileProps): ReactElement {
  const [failedUri, setFailedUri] = useState<string>();
  if (uri === null || uri === failedUri) {
    return <IconTile icon={uri === null ? CloudDownload : ImageOff} tone="neutral" size={size} />;
  }
  return (
    <Image
      source={{ uri }}
      alt=""
      recyclingKey={uri}
      cachePolicy="memory"
      onError={() => setFailedUri(uri)}
      style={{ width: size, height: size, borderRadius: radii.field }}
    />
  );
}
