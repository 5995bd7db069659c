import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touch } from '#src/shared/components/index.js';
import { colors, layout, sizes } from '#src/shared/theme/index.js';
import { TABS } from './routes.js';
import { useTabsDrawnAhead } from './warmUp.js';

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  useTabsDrawnAhead(navigation);

  function open({ key, name }) {
    // The event lets the tab's stack go back to its home on a second tap.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (key !== state.routes[state.index].key) navigation.navigate(name);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const selected = index === state.index;
          const label = t(`common.tabs.${TABS[index].label}`);
          const color = selected ? colors.text : colors.faint;
          return (
            <Touch
              key={route.key}
              role="tab"
              aria-selected={selected}
              label={label}
              onPress={() => open(route)}
              style={[layout.centre, styles.tab]}
            >
              <Icon
                name={TABS[index].icon}
                color={selected ? colors.brand : color}
                size={23}
                weight={selected ? 2.3 : 1.8}
              />
              <Text variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15} style={styles.label}>
                {label}
              </Text>
            </Touch>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.page, alignSelf: 'center' },
  tab: { flexGrow: 1, flexShrink: 1, gap: 3, minHeight: 60 },
  label: { fontSize: 11, lineHeight: 14 },
});
