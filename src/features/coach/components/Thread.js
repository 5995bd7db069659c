import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Button, MedicalNotice, Text } from '#src/shared/components/index.js';
import { useUndoable } from '#src/shared/hooks/index.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { Exchange, Question } from './Exchange.js';

// A hidden screen measures zero, which must not move the thread.
const withHeight =
  (take) =>
  ({ nativeEvent }) =>
    nativeEvent.layout.height > 0 && take(nativeEvent.layout.height);

function Pending({ question, topic, onCancel }) {
  const { t } = useTranslation();
  return (
    <>
      <Question text={question} topic={topic} />
      <View role="status" style={layout.row}>
        <ActivityIndicator color={colors.soft} aria-hidden />
        <Text variant="soft" style={layout.fill}>
          {t('coach.thinking')}
        </Text>
        <Button small kind="quiet" label={t('common.cancel')} onPress={onCancel} />
      </View>
    </>
  );
}

/** The list is inverted, so it opens at the newest answer and stays there when the keyboard rises. */
export function Thread({ exchanges, pending, earlier, asking, onCancel }) {
  const undoable = useUndoable();
  const list = useRef(null);
  const room = useRef(0);
  const [footHeight, setFootHeight] = useState(0);
  const [newestHeight, setNewestHeight] = useState(0);
  // An answer that is taller than the screen is shown from its beginning.
  useEffect(() => {
    const offset = pending || !room.current ? 0 : Math.max(0, footHeight + newestHeight - room.current);
    list.current.scrollToOffset({ offset, animated: false });
  }, [pending, footHeight, newestHeight]);

  return (
    <FlatList
      ref={list}
      inverted
      data={exchanges}
      extraData={asking}
      onLayout={({ nativeEvent }) => (room.current = nativeEvent.layout.height)}
      renderItem={({ item, index }) => (
        <View onLayout={withHeight((height) => index === 0 && setNewestHeight(height))}>
          <Exchange messages={item.messages} asking={asking} onDelete={undoable.remove} />
        </View>
      )}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={layout.stack} onLayout={withHeight(setFootHeight)}>
          {pending && <Pending {...pending} onCancel={onCancel} />}
          <MedicalNotice />
        </View>
      }
      ListFooterComponent={earlier}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'flex-end' } });
