import type { ReactElement } from 'react';

import type { PhotoOwner } from '../../domain/photos';
import { useAppNavigation } from '../../navigation/routes';
import { addPhotos } from '../../services/photos/addPhotos';
import { listPhotos } from '../../services/photos/listPhotos';
import { useAppContext } from '../../state/appContext';
import { useDatabaseQuery } from '../../state/queries';
import { PhotoGrid } from './PhotoGrid';

/** The photos of a stored record. */
export function PhotoSection(owner: PhotoOwner): ReactElement {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const photos = useDatabaseQuery(['photos', owner], () => listPhotos(context, owner)).data;
  return (
    <PhotoGrid
      photos={photos ?? []}
      onPressPhoto={(photoId) => navigation.navigate('PhotoViewer', { ...owner, photoId })}
      addPhotos={(request) => addPhotos(context, owner, request)}
    />
  );
}
