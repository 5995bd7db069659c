import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, corners, layout, sizes, space } from '../theme/index.js';
import { Button, RoundButton } from './Button.js';
import { Text } from './Text.js';
import { AboveKeyboard } from './keyboard';
import { admitTap } from './secondTap';

/** A bottom sheet for a short entry. It is open while it is rendered. `holdsText` (or a recording) stops a stray tap from closing it. */
export function Sheet({ title, onClose, holdsText, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <AboveKeyboard style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => !holdsText && admitTap(event) && onClose()}
          style={[layout.fill, { minHeight: top + space.xl }]}
        />
        <View style={styles.panel}>
          <View style={[layout.between, styles.head]}>
            <Text variant="heading" level={2} style={layout.fill}>
              {title}
            </Text>
            <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: space.gutter + bottom }]}
          >
            {children}
          </ScrollView>
        </View>
      </AboveKeyboard>
    </Modal>
  );
}

/** Asks before a step that cannot be taken back. */
export function Confirm({ title, message, action, onConfirm, onClose, busy, children }) {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text variant="soft">{message}</Text>
      {children}
      <Button kind="danger" label={action} busy={busy} onPress={onConfirm} />
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.page,
    alignSelf: 'center',
    backgroundColor: colors.card,
    borderColor: colors.line,
    borderTopWidth: 1,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
  },
  head: { paddingHorizontal: space.gutter, paddingTop: space.lg, paddingBottom: space.md },
  content: { paddingHorizontal: space.gutter, gap: space.lg },
});
