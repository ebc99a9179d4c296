import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextEntrySheet } from '../../components/TextEntrySheet';
import { captionSchema } from '../../domain/photos';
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

interface PendingPhotos {
  photos: PendingPhoto[];
  /** Whether closing the form would lose a photo, including one that is still being stored. */
  hasPhotos: boolean;
  addPhotos: (request: PhotoRequest) => Promise<AddPhotosResult>;
  /** Offers to caption or remove the photo. */
  openPhotoMenu: (photoId: string) => void;
  /** Returns the photos to save, once every selected image has been stored. */
  waitForPhotos: () => Promise<PendingPhoto[]>;
}

/** The photos of a product that is not saved yet. Closing the form deletes the unsaved files. */
export function usePendingPhotos(): PendingPhotos {
  const { t } = useTranslation();
  const context = useAppContext();
  const { openSheet } = useSheets();
  const requests = useRef<Promise<AddPhotosResult>[]>([]);
  const [addedPhotos, setAddedPhotos] = useState<PendingPhoto[]>([]);
  const [removedIds, setRemovedIds] = useState<string[]>([]);
  const [isAdding, setIsAdding] = useState(false);
  const [captionsById, setCaptionsById] = useState<Record<string, string>>({});
  const photos = applyEdits(addedPhotos);

  useEffect(() => {
    const startedRequests = requests.current;
    return () => {
      collectAddedPhotos(startedRequests)
        .then((allPhotos) => discardPendingPhotos(context, allPhotos))
        .catch((error) => context.errorLog.logError(error));
    };
  }, [context]);

  function applyEdits(allPhotos: PendingPhoto[]): PendingPhoto[] {
    return allPhotos
      .filter(({ id }) => !removedIds.includes(id))
      .map((photo) => ({ ...photo, caption: captionsById[photo.id] ?? '' }));
  }

  function openPhotoMenu(photoId: string): void {
    const caption = captionsById[photoId] ?? '';
    const captionSheet = (
      <TextEntrySheet
        title={t('photos.caption')}
        initialText={caption}
        schema={captionSchema}
        save={async (text) => setCaptionsById({ ...captionsById, [photoId]: text })}
      />
    );
    const actions = [
      {
        label: t(caption ? 'photos.editCaption' : 'photos.addCaption'),
        description: caption,
        icon: Pencil,
        onPress: () => openSheet(captionSheet),
      },
      {
        label: t('common.remove'),
        icon: Trash,
        isDestructive: true,
        onPress: () => setRemovedIds([...removedIds, photoId]),
      },
    ];
    openSheet(<MenuSheet title={t('photos.photo')} actions={actions} />);
  }

  return {
    photos,
    hasPhotos: photos.length > 0 || isAdding,
    waitForPhotos: async () => applyEdits(await collectAddedPhotos(requests.current)),
    async addPhotos(photoRequest) {
      const request = pickPendingPhotos(context, photos.length, photoRequest);
      requests.current.push(request);
      setIsAdding(true);
      setAddedPhotos(await collectAddedPhotos(requests.current));
      setIsAdding(false);
      return request;
    },
    openPhotoMenu,
  };
}

/** A request that failed added nothing, and its caller reports the failure. */
async function collectAddedPhotos(
  requests: readonly Promise<AddPhotosResult>[],
): Promise<PendingPhoto[]> {
  const results = await Promise.allSettled(requests);
  return results
    .flatMap((result) =>
      result.status === 'fulfilled' && result.value.type === 'completed'
        ? result.value.outcomes
        : [],
    )
    .flatMap((outcome) => (outcome.type === 'added' ? [outcome.photo] : []));
}
