import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PHOTOS_PER_RECORD } from '../../domain/photos';
import type { PhotoOrigin } from '../../platform/photoSource';
import type { AddPhotosResult, PhotoProgress, PhotoRequest } from '../../services/photos/addPhotos';
import { useAppContext } from '../../state/appContext';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { MenuSheet } from '../../ui/overlay/MenuSheet';
import { useSheets } from '../../ui/overlay/SheetHost';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/colors';
import { radii, spacing } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { useAction } from '../useAction';
import { PhotoTile } from './PhotoTile';

const MIN_TILE_SIZE = 76;

interface PhotoGridProps {
  photos: readonly { id: string; uri: string | null; caption: string }[];
  onPressPhoto: (photoId: string) => void;
  addPhotos: (request: PhotoRequest) => Promise<AddPhotosResult>;
}

/** A section of photo tiles with the tile that adds more, and the progress and problems of adding. */
export function PhotoGrid({ photos, onPressPhoto, addPhotos }: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { openSheet } = useSheets();
  const { runAction, isRunning } = useAction();
  const [progress, setProgress] = useState<PhotoProgress | null>(null);
  const [result, setResult] = useState<AddPhotosResult | null>(null);
  const [width, setWidth] = useState(MIN_TILE_SIZE);
  const columnCount = Math.max(1, Math.floor((width + spacing.sm) / (MIN_TILE_SIZE + spacing.sm)));
  const size = Math.floor((width + spacing.sm) / columnCount) - spacing.sm;

  function addFrom(origin: PhotoOrigin): void {
    runAction(async () => {
      setResult(null);
      setProgress(null);
      setResult(await addPhotos({ origin, onProgress: setProgress }));
    });
  }

  const originMenu = (
    <MenuSheet
      title={t('photos.add')}
      actions={[
        { label: t('photos.takePhoto'), icon: Camera, onPress: () => addFrom('camera') },
        { label: t('photos.chooseFromLibrary'), icon: Images, onPress: () => addFrom('library') },
      ]}
    />
  );

  return (
    <Section
      title={t('photos.title')}
      detail={photos.length > 0 ? String(photos.length) : undefined}
    >
      <VStack gap="sm">
        {/* Above the tiles, because the section often ends at the bottom edge of the screen. */}
        {isRunning && progress && (
          <VStack gap="xs">
            <Text role="status" variant="footnote" color="secondaryText">
              {t('photos.progress', { ...progress })}
            </Text>
            <ProgressBar fraction={progress.completedCount / progress.totalCount} />
          </VStack>
        )}
        {result && <ProblemBanner result={result} />}
        <View
          onLayout={(event) => setWidth(event.nativeEvent.layout.width || width)}
          style={styles.grid}
        >
          {photos.map(({ id, uri, caption }, index) => (
            <Touchable
              key={id}
              aria-label={caption || t('photos.photoNumber', { number: index + 1 })}
              onPress={() => onPressPhoto(id)}
            >
              <PhotoTile uri={uri} size={size} />
            </Touchable>
          ))}
          {photos.length < MAX_PHOTOS_PER_RECORD && (
            <Touchable
              aria-label={t('photos.add')}
              disabled={isRunning}
              onPress={() => openSheet(originMenu)}
              style={[
                styles.addTile,
                { width: size, height: size, backgroundColor: colors.accentFill },
              ]}
            >
              <Icon icon={Camera} color="accent" size={26} />
            </Touchable>
          )}
        </View>
      </VStack>
    </Section>
  );
}

function ProblemBanner({ result }: { result: AddPhotosResult }): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useAppContext();
  const { runAction } = useAction();
  if (result.type === 'cancelled') return null;

  const outcomes = result.type === 'completed' ? result.outcomes : [{ type: result.type }];
  const problems = outcomes.flatMap(({ type }) => (type === 'added' ? [] : [type]));
  if (problems.length === 0) return null;
  const messages = [...new Set(problems)].map((problem) =>
    t(`photos.problems.${problem}`, {
      count: problems.filter((other) => other === problem).length,
      photoLimit: MAX_PHOTOS_PER_RECORD,
    }),
  );
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => runAction(() => links.openAppSettings()),
  };
  return (
    <Banner
      tone="danger"
      message={messages.join('\n')}
      action={result.type === 'permissionDenied' ? settingsAction : undefined}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  addTile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
});
