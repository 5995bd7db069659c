import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, corners, layout, space, tint } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** What stands where there is nothing to show yet. Its children say what to do next. */
export function Blank({ icon, accent = colors.brand, title, text, children }) {
  return (
    <View style={styles.blank}>
      <View style={[layout.centre, styles.badge, { backgroundColor: tint(accent, 0.12) }]}>
        <Icon name={icon} color={accent} size={32} />
      </View>
      <Text variant="heading" level={2} centred>
        {title}
      </Text>
      {text ? (
        <Text variant="soft" centred>
          {text}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function Waiting({ text }) {
  const { t } = useTranslation();
  return (
    <View style={[layout.centre, styles.blank]}>
      <ActivityIndicator color={colors.soft} aria-label={text ?? t('common.loading')} />
      {text ? (
        <Text variant="soft" centred>
          {text}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  blank: { gap: space.md, paddingVertical: space.xl },
  badge: { width: 72, height: 72, borderRadius: corners.round, alignSelf: 'center' },
});
