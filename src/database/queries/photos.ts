import { sql } from 'kysely';

import type { Photo } from '../../domain/entities';
import type { PhotoOwner } from '../../domain/photos';
import { toSqlList } from '../bulkSql';
import type { Database } from '../schema';

/** Returns the owner's non-deleted photos, oldest first. */
export function listOwnerPhotos(database: Database, owner: PhotoOwner): Promise<Photo[]> {
  return database
    .selectFrom('photos')
    .selectAll()
    .where('ownerId', '=', owner.ownerId)
    .where('ownerType', '=', owner.ownerType)
    .where('deletedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** Returns the oldest non-deleted photo of each product that has one. */
export async function listFirstProductPhotos(
  database: Database,
  productIds: readonly string[],
): Promise<Photo[]> {
  const { rows } = await sql<Photo>`
    SELECT * FROM photos WHERE id IN (
      SELECT (
        SELECT id FROM photos
        WHERE ownerId = product.value AND ownerType = 'product' AND deletedAt IS NULL
        ORDER BY createdAt, id LIMIT 1
      ) FROM ${toSqlList(productIds)} AS product
    )`.execute(database);
  return rows;
}

/** Includes deleted photos, which can return. */
export async function listPhotoFilePaths(database: Database): Promise<string[]> {
  const photos = await database.selectFrom('photos').select('filePath').execute();
  return photos.map((photo) => photo.filePath);
}

export async function listPurgedPhotoIds(database: Database): Promise<string[]> {
  const tombstones = await database
    .selectFrom('tombstones')
    .select('id')
    .where('tableName', '=', 'photos')
    .execute();
  return tombstones.map((tombstone) => tombstone.id);
}
