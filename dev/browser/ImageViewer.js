import { Image } from 'expo-image';
import { Modal, StyleSheet, View } from 'react-native';

import { colors } from '../../src/theme';

/** Shows one image under the viewer's bars, without the phone's swipe and zoom gestures. */
export function ImageViewer({ images, index, onClose, Header, Footer }) {
  return (
    <Modal onRequestClose={onClose}>
      <View style={styles.root}>
        <Image source={images[index]} contentFit="contain" alt="" style={StyleSheet.absoluteFill} />
        <Header />
        <Footer />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.viewerBackground },
});
