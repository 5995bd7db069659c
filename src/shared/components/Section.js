import { StyleSheet, View } from 'react-native';
import { space } from '../theme/index.js';
import { Text } from './Text.js';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text variant="overline" level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.md, marginTop: space.sm } });
