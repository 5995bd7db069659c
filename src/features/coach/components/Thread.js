import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { Confirm, MedicalNotice, Text } from '../../../shared/components/index.js';
import { useSave } from '../../../shared/hooks/index.js';
import { colors, layout, space } from '../../../shared/theme/index.js';
import { Exchange, Question } from './Exchange.js';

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
  const save = useSave();
  const list = useRef(null);
  const [toDelete, setToDelete] = useState(null);
  useEffect(() => {
    if (pending) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [pending]);

  function remove() {
    save(toDelete.map((message) => ({ ...message, deleted: true })));
    setToDelete(null);
  }

  return (
    <>
      <FlatList
        ref={list}
        inverted
        data={exchanges}
        renderItem={({ item }) => <Exchange messages={item.messages} onDelete={setToDelete} />}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={layout.stack}>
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

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm } });
