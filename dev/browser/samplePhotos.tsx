/** Draws the sample shop's photos: an icon on a tinted background. */
import type { LucideIcon } from 'lucide-react-native';
import Amphora from 'lucide-react-native/icons/amphora';
import Coffee from 'lucide-react-native/icons/coffee';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import Gem from 'lucide-react-native/icons/gem';
import Mail from 'lucide-react-native/icons/mail';
import Palette from 'lucide-react-native/icons/palette';
import Shirt from 'lucide-react-native/icons/shirt';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Utensils from 'lucide-react-native/icons/utensils';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import { renderToStaticMarkup } from 'react-dom/server';

import { runWrite } from '../../src/database/write/runWrite';
import { getPhotoFilePath, type PhotoOwner } from '../../src/domain/photos';
import { attachPhotos } from '../../src/services/photos/photoRows';
import { SAMPLE_ORDER_IDS, SAMPLE_PRODUCT_IDS, type ProductKey } from '../sampleData/shopProfile';
import type { BrowserContext } from './prepareShop';

const PHOTO_SIZE = 600;

type Picture = [icon: LucideIcon, backgroundColor: string, iconColor: string];

const PICTURES: Record<ProductKey, Picture> = {
  mug: [Coffee, '#E9DCCB', '#7A5A35'],
  ring: [Gem, '#DCE2EC', '#44597C'],
  portrait: [Palette, '#EFDBDA', '#8A4542'],
  apron: [Shirt, '#DEE5D7', '#4F6B41'],
  teaspoon: [Utensils, '#E7DDD0', '#6F5536'],
  servingSpoon: [UtensilsCrossed, '#E4D5C2', '#6F5536'],
  vase: [Amphora, '#D9E6E4', '#3D6B66'],
  wreath: [Flower, '#F1E4CC', '#8A6420'],
  ornament: [Snowflake, '#DDE6F0', '#3F6491'],
  cards: [Mail, '#E6DFEE', '#634C82'],
  candle: [Flame, '#F3E0CF', '#975724'],
};

export async function addSamplePhotos(context: BrowserContext): Promise<void> {
  const photos: [PhotoOwner, Picture][] = [
    ...(Object.keys(PICTURES) as ProductKey[]).map((key): [PhotoOwner, Picture] => [
      { ownerType: 'product', ownerId: SAMPLE_PRODUCT_IDS[key] },
      PICTURES[key],
    ]),
    [{ ownerType: 'order', ownerId: SAMPLE_ORDER_IDS.mugSet }, PICTURES.mug],
    [{ ownerType: 'order', ownerId: SAMPLE_ORDER_IDS.mugSet }, PICTURES.portrait],
  ];
  await runWrite(context, async (writer) => {
    for (const [owner, picture] of photos) {
      const id = context.generateId();
      await context.fileStorage.moveFile(drawPicture(picture), getPhotoFilePath(id));
      await attachPhotos(writer, owner, [{ id, uri: '', caption: '' }]);
    }
  });
}

/** Returns the object URL of an SVG image. */
function drawPicture([Icon, backgroundColor, iconColor]: Picture): string {
  const markup = renderToStaticMarkup(
    <svg
      xmlns="http://www.w3.org/2000/svg"
      viewBox="-13 -13 50 50"
      width={PHOTO_SIZE}
      height={PHOTO_SIZE}
    >
      <rect x={-13} y={-13} width={50} height={50} fill={backgroundColor} />
      <Icon color={iconColor} size={24} strokeWidth={1.6} />
    </svg>,
  );
  return URL.createObjectURL(new Blob([markup], { type: 'image/svg+xml' }));
}
