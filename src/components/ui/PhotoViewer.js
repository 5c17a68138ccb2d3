import { StatusBar } from 'expo-status-bar';
import { createContext, use, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../../context/adapters';
import { colors, spacing } from '../../theme';
import { HeaderButton } from './Header';
import { getPhotoSource } from './Photo';
import { Inline } from './Stack';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

// The adapter takes its bars as component types, so they read their props from a context.
const ViewerContext = createContext(null);

function getViewerSource(photo) {
  return { ...getPhotoSource(photo), thumbnail: getPhotoSource(photo, 'thumbnail') };
}

function ViewerHeader() {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { index, onClose, onMore } = use(ViewerContext);
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <Inline style={styles.controls}>
        <HeaderButton
          icon="close"
          label={t('actions.close')}
          color="onPrimary"
          onPress={() => onClose()}
        />
        {onMore && (
          <HeaderButton label={t('actions.more')} color="onPrimary" onPress={() => onMore(index)} />
        )}
      </Inline>
      <ToastHost />
    </View>
  );
}

function ViewerFooter() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { index, photoCount, totalCount, showPhoto, renderFooter } = use(ViewerContext);
  return (
    <View style={[styles.bar, { paddingBottom: bottom + spacing.xs }]}>
      {renderFooter && <View style={styles.slot}>{renderFooter(index)}</View>}
      {photoCount > 1 && (
        <Inline>
          <View style={styles.start}>
            {index > 0 && (
              <HeaderButton
                icon="chevron-back"
                label={t('actions.previous')}
                color="onPrimary"
                onPress={() => showPhoto(index - 1)}
              />
            )}
          </View>
          <Text variant="label" color="onPrimary" isScalable={false}>
            {t('photo.position', { number: index + 1, total: totalCount ?? photoCount })}
          </Text>
          <View style={styles.end}>
            {index < photoCount - 1 && (
              <HeaderButton
                trailingIcon="chevron-forward"
                label={t('actions.next')}
                color="onPrimary"
                onPress={() => showPhoto(index + 1)}
              />
            )}
          </View>
        </Inline>
      )}
    </View>
  );
}

/**
 * A full-screen viewer of `photos`; mount it to open it. `renderFooter(index)` draws on a dark
 * bar, and `onMore(index)` adds a More button. Close the viewer before opening a `Sheet`.
 */
export function PhotoViewer({ photos, initialIndex = 0, onIndexChange, onClose, ...barProps }) {
  const { ImageViewer } = useAdapters();
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const images = useMemo(() => photos.map(getViewerSource), [photos]);
  if (photos.length === 0) return null;
  const index = Math.min(requestedIndex, photos.length - 1);

  function showPhoto(nextIndex) {
    setRequestedIndex(nextIndex);
    onIndexChange?.(nextIndex);
  }

  return (
    <ViewerContext value={{ ...barProps, index, photoCount: photos.length, showPhoto, onClose }}>
      <StatusBar style="light" />
      <ImageViewer
        images={images}
        index={index}
        onIndexChange={showPhoto}
        onClose={onClose}
        Header={ViewerHeader}
        Footer={ViewerFooter}
      />
    </ViewerContext>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.sm, backgroundColor: colors.viewerBackground },
  controls: { justifyContent: 'space-between' },
  slot: { gap: spacing.sm, padding: spacing.md },
  start: { flex: 1, alignItems: 'flex-start' },
  end: { flex: 1, alignItems: 'flex-end' },
});
