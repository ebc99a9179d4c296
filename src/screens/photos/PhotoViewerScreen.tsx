import { StatusBar } from 'expo-status-bar';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { QueryView } from '../../components/QueryView';
import { TextEntrySheet } from '../../components/TextEntrySheet';
import { useAction } from '../../components/useAction';
import { useUndoToast } from '../../components/useUndoToast';
import { captionSchema } from '../../domain/photos';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { listPhotos, type DisplayedPhoto } from '../../services/photos/listPhotos';
import { deletePhoto, savePhotoCaption, undoPhotoDeletion } from '../../services/photos/photoRows';
import { useAppContext } from '../../state/appContext';
import { useDatabaseQuery } from '../../state/queries';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { useSheets } from '../../ui/overlay/SheetHost';
import { PagingButtons } from '../../ui/PagingButtons';
import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DarkThemeContext } from '../../ui/theme/colors';
import { GUTTER, MIN_TOUCH_SIZE, spacing } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/Touchable';
import { FullPhoto } from './FullPhoto';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { photoId, ...owner } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const query = useDatabaseQuery(['viewedPhotos', owner], async (context) => {
    const photos = await listPhotos(context, owner);
    return photos.length > 0 ? photos : null;
  });

  return (
    <DarkThemeContext value>
      <StatusBar style="light" />
      <View
        style={[
          styles.screen,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingStart: insets.left,
            paddingEnd: insets.right,
          },
        ]}
      >
        <QueryView query={query}>
          {(photos) => <PhotoPager photos={photos} initialPhotoId={photoId} />}
        </QueryView>
        <View style={[styles.close, { top: insets.top + spacing.sm, start: insets.left + GUTTER }]}>
          <IconButton
            variant="neutral"
            icon={X}
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
        </View>
      </View>
    </DarkThemeContext>
  );
}

interface PhotoPagerProps {
  photos: DisplayedPhoto[];
  initialPhotoId: string;
}

function PhotoPager({ photos, initialPhotoId }: PhotoPagerProps): ReactElement | null {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useAppNavigation();
  const { openSheet } = useSheets();
  const showUndoToast = useUndoToast();
  const { runAction } = useAction();
  const gallery = useRef<GalleryRefType>(null);
  const [bounds, setBounds] = useState({ width: 0, height: 0 });
  const [chosenIndex, setChosenIndex] = useState(() =>
    Math.max(
      0,
      photos.findIndex(({ id }) => id === initialPhotoId),
    ),
  );
  const index = Math.min(chosenIndex, photos.length - 1);
  const photo = photos[index];
  if (!photo) return null;
  const { id, caption } = photo;

  function showPhoto(nextIndex: number): void {
    gallery.current?.setIndex(nextIndex);
    setChosenIndex(nextIndex);
  }

  async function deleteShownPhoto(): Promise<void> {
    await deletePhoto(context, id);
    if (photos.length === 1) navigation.goBack();
    showUndoToast(t('photos.deleted'), () => undoPhotoDeletion(context, id));
  }

  const captionSheet = (
    <TextEntrySheet
      title={t('photos.caption')}
      initialText={caption}
      schema={captionSchema}
      save={(text) => savePhotoCaption(context, id, text)}
    />
  );

  return (
    <>
      <HStack style={styles.topBar}>
        <Text weight="semibold" isCentered isTabular style={styles.position}>
          {t('photos.position', { number: index + 1, total: photos.length })}
        </Text>
        <IconButton
          variant="neutral"
          icon={Trash}
          label={t('photos.delete')}
          onPress={() => runAction(deleteShownPhoto)}
        />
      </HStack>
      <View style={styles.gallery} onLayout={(event) => setBounds(event.nativeEvent.layout)}>
        <Gallery
          // The gallery keeps a scroll offset, which a deleted or returned photo invalidates.
          key={photos.length}
          ref={gallery}
          data={photos}
          keyExtractor={(item) => item.id}
          initialIndex={index}
          onIndexChange={setChosenIndex}
          tapOnEdgeToItem={false}
          gap={GUTTER}
          renderItem={(item) => <FullPhoto photo={item} bounds={bounds} />}
        />
      </View>
      <HStack gap="sm" style={styles.bottomBar}>
        <Touchable
          aria-label={caption ? `${t('photos.caption')}: ${caption}` : undefined}
          onPress={() => openSheet(captionSheet)}
          style={styles.caption}
        >
          <Icon icon={Pencil} color="secondaryText" size={16} />
          <Text
            color={caption ? 'text' : 'secondaryText'}
            numberOfLines={4}
            style={styles.captionText}
          >
            {caption || t('photos.addCaption')}
          </Text>
        </Touchable>
        {photos.length > 1 && (
          <PagingButtons
            unit="photo"
            onPrevious={index > 0 ? () => showPhoto(index - 1) : undefined}
            onNext={index < photos.length - 1 ? () => showPhoto(index + 1) : undefined}
          />
        )}
      </HStack>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
  close: { position: 'absolute' },
  topBar: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  position: { flex: 1, marginStart: MIN_TOUCH_SIZE },
  gallery: { flex: 1, overflow: 'hidden' },
  bottomBar: { paddingStart: GUTTER, paddingEnd: spacing.sm, paddingVertical: spacing.sm },
  caption: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
  captionText: { flex: 1 },
});
