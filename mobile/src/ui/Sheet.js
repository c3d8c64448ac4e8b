import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icons } from './icons';
import IconButton from './IconButton';
import { finishSheet } from './sheets';
import { colors, radius, size, space } from './theme';

const SLIDE_MS = 180;

export default function Sheet({ sheet }) {
  const [closing, setClosing] = useState(null);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const { Content, props, isFullScreen } = sheet;
  const close = (result) => setClosing((earlier) => earlier ?? { result });
  const handleDismiss = () => close();

  return (
    <Modal
      isVisible={!closing}
      aria-label="Dialog"
      onBackdropPress={handleDismiss}
      onBackButtonPress={handleDismiss}
      onModalHide={() => finishSheet(sheet, closing?.result)}
      animationInTiming={SLIDE_MS}
      animationOutTiming={SLIDE_MS}
      backdropTransitionInTiming={SLIDE_MS}
      backdropTransitionOutTiming={SLIDE_MS}
      backdropColor={colors.backdrop}
      backdropOpacity={0.5}
      deviceWidth={width}
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.frame, { paddingTop: isFullScreen ? 0 : insets.top + space.xl }]}
      >
        <View
          style={[
            styles.panel,
            { paddingBottom: insets.bottom },
            isFullScreen && [styles.full, { paddingTop: insets.top }],
          ]}
        >
          <Content {...props} close={close} />
          {!isFullScreen && (
            <IconButton
              icon={Icons.X}
              label="Close"
              color={colors.muted}
              onPress={handleDismiss}
              style={styles.close}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  full: { flex: 1, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  close: { position: 'absolute', top: space.s, right: space.xs },
});
