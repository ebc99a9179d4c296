import type { ReactElement } from 'react';

import type { PhotoOwner } from '../../domain/photos';
import { useAppNavigation } from '../../navigation/routes';
import { addPhotos } from '../../services/photos/addPhotos';
import { listPhotos } from '../../services/photos/listPhotos';
import { useAppContext } from '../../state/appContext';
import { useDatabaseQuery } from '../../state/queries';
import { LoadErrorBanner } from '../LoadErrorBanner';
import { PhotoGrid } from './PhotoGrid';

/** The photos of a stored record. */
export function PhotoSection(owner: PhotoOwner): ReactElement {
  const context = useAppContext();
  const navigation = useAppNavigation();
  const query = useDatabaseQuery(['photos', owner], () => listPhotos(context, owner));
  if (query.isError) return <LoadErrorBanner query={query} />;
  return (
    <PhotoGrid
      photos={query.data ?? []}
      onPressPhoto={(photoId) => navigation.navigate('PhotoViewer', { ...owner, photoId })}
      addPhotos={(request) => addPhotos(context, owner, request)}
    />
  );
}
