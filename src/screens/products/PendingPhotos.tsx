import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '../../components/photos/PhotoGrid';
import {
  discardPendingPhotos,
  pickPendingPhotos,
  type AddPhotosResult,
  type PhotoRequest,
} from '../../services/photos/addPhotos';
import type { PendingPhoto } from '../../services/photos/photoRows';
import { useAppContext } from '../../state/appContext';
import { MenuSheet } from '../../ui/overlay/MenuSheet';
import { useSheets } from '../../ui/overlay/SheetHost';

interface PendingPhotosProps {
  photos: PendingPhoto[];
  setPhotos: Dispatch<SetStateAction<PendingPhoto[]>>;
}

/** The photos of a product that is not saved yet. Closing the form deletes the unsaved files. */
export function PendingPhotos({ photos, setPhotos }: PendingPhotosProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const { openSheet } = useSheets();
  // Promises, because the form can close while images are still being stored.
  const requests = useRef<Promise<AddPhotosResult>[]>([]);

  useEffect(() => {
    const startedRequests = requests.current;
    return () => {
      for (const request of startedRequests) {
        request
          .then((result) => discardPendingPhotos(context, getAddedPhotos(result)))
          .catch((error) => context.errorLog.logError(error));
      }
    };
  }, [context]);

  async function addPhotos(photoRequest: PhotoRequest): Promise<AddPhotosResult> {
    const request = pickPendingPhotos(context, photos.length, photoRequest);
    requests.current.push(request);
    const result = await request;
    setPhotos((currentPhotos) => [...currentPhotos, ...getAddedPhotos(result)]);
    return result;
  }

  function offerRemoval(photoId: string): void {
    const removePhoto = (): void =>
      setPhotos((currentPhotos) => currentPhotos.filter(({ id }) => id !== photoId));
    openSheet(
      <MenuSheet
        title={t('photos.photo')}
        actions={[
          { label: t('common.remove'), icon: Trash, isDestructive: true, onPress: removePhoto },
        ]}
      />,
    );
  }

  return <PhotoGrid photos={photos} onPressPhoto={offerRemoval} addPhotos={addPhotos} />;
}

function getAddedPhotos(result: AddPhotosResult): PendingPhoto[] {
  if (result.type !== 'completed') return [];
  return result.outcomes.flatMap((outcome) => (outcome.type === 'added' ? [outcome.photo] : []));
}
