import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Confirm, MedicalNotice, Text } from '../../../shared/components/index.js';
import { useUndoable } from '../../../shared/hooks/index.js';
import { colors, layout } from '../../../shared/theme/index.js';
import { Exchange, Question } from './Exchange.js';

// A hidden screen measures zero, which must not move the thread.
const withHeight =
  (take) =>
  ({ nativeEvent }) =>
    nativeEvent.layout.height > 0 && take(nativeEvent.layout.height);

function Pending({ question, topic }) {
  const { t } = useTranslation();
  return (
    <>
      <Question text={question} topic={topic} />
      <View role="status" style={layout.row}>
        <ActivityIndicator color={colors.soft} aria-hidden />
        <Text variant="soft" style={layout.fill}>
          {t('coach.thinking')}
        </Text>
      </View>
    </>
  );
}

/** The list is inverted, so it opens at the newest answer and stays there when the keyboard rises. */
export function Thread({ exchanges, pending, earlier }) {
  const { t } = useTranslation();
  const undoable = useUndoable();
  const list = useRef(null);
  const [toDelete, setToDelete] = useState(null);
  const room = useRef(0);
  const [footHeight, setFootHeight] = useState(0);
  const [newestHeight, setNewestHeight] = useState(0);
  // An answer that is taller than the screen is shown from its beginning.
  useEffect(() => {
    const offset = pending || !room.current ? 0 : Math.max(0, footHeight + newestHeight - room.current);
    list.current.scrollToOffset({ offset, animated: false });
  }, [pending, footHeight, newestHeight]);

  function remove() {
    undoable.remove(toDelete);
    setToDelete(null);
  }

  return (
    <>
      <FlatList
        ref={list}
        inverted
        data={exchanges}
        onLayout={({ nativeEvent }) => (room.current = nativeEvent.layout.height)}
        renderItem={({ item, index }) => (
          <View onLayout={withHeight((height) => index === 0 && setNewestHeight(height))}>
            <Exchange messages={item.messages} onDelete={setToDelete} />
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
            {pending && <Pending {...pending} />}
            <MedicalNotice />
          </View>
        }
        ListFooterComponent={earlier}
      />
      {toDelete && (
        <Confirm
          title={t('coach.remove.title')}
          message={t('coach.remove.text')}
          action={t('common.delete')}
          onConfirm={remove}
          onClose={() => setToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'flex-end' } });
