import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, sizes, space } from '../theme/index.js';
import { RoundButton } from './Button.js';
import { Text } from './Text.js';
import { AboveKeyboard, FormFooter, FormScroll } from './keyboard';

/** True under the tab bar, which already keeps clear of the home bar. */
export const InsideTabs = createContext(false);

// It stays in place, so that the way back is there however far the page is scrolled.
function TopBar({ leave, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[styles.column, layout.between, styles.topBar]}>
      <RoundButton icon={leave} label={t(`common.${leave}`)} onPress={() => navigation.goBack()} />
      {action}
    </View>
  );
}

function Header({ title, overline, accent, leave, action, masthead }) {
  return (
    <View style={[styles.header, leave && styles.underTopBar]}>
      {masthead}
      <View style={[layout.between, styles.headerRow]}>
        <View style={[layout.tight, layout.fill]}>
          {overline ? (
            <Text variant="overline" color={accent}>
              {overline}
            </Text>
          ) : null}
          <Text variant="title" level={1} style={(leave || title.length > 12) && styles.smallerTitle}>
            {title}
          </Text>
        </View>
        {!leave && action}
      </View>
    </View>
  );
}

/**
 * A page with its own header. `leave` is 'back' or 'close'; `action` stands top right; `footer` stays at the foot.
 * With `list` (FlatList's props) the children come before a long list. `fixed` leaves scrolling to the children.
 */
export function Screen({ footer, list, fixed, children, scrollProps, ...header }) {
  const { bottom } = useSafeAreaInsets();
  const clearance = useContext(InsideTabs) ? 0 : bottom;
  const top = (
    <>
      <Header {...header} />
      {children}
    </>
  );
  const scrolling = {
    contentContainerStyle: [styles.column, styles.content, { paddingBottom: space.xl + (footer ? 0 : clearance) }],
    keyboardShouldPersistTaps: 'handled',
    ...scrollProps,
  };

  let body = <FormScroll {...scrolling}>{top}</FormScroll>;
  if (fixed) body = <View style={[styles.column, styles.content, layout.fill]}>{top}</View>;
  if (list)
    body = <FlatList {...scrolling} ListHeaderComponent={<View style={styles.content}>{top}</View>} {...list} />;

  return (
    <AboveKeyboard role="main" style={styles.page}>
      {header.leave && <TopBar {...header} />}
      {body}
      {footer ? (
        <FormFooter style={[styles.column, styles.footer, { paddingBottom: space.md + clearance }]}>
          {footer}
        </FormFooter>
      ) : null}
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground },
  column: { width: '100%', maxWidth: sizes.page, alignSelf: 'center', paddingHorizontal: space.gutter },
  content: { gap: space.lg },
  header: { paddingTop: space.lg, gap: space.md },
  topBar: { paddingTop: space.md, paddingBottom: space.sm },
  underTopBar: { paddingTop: space.xs },
  headerRow: { alignItems: 'flex-end' },
  smallerTitle: { fontSize: 28, lineHeight: 34 },
  footer: { paddingTop: space.md, gap: space.sm },
});
