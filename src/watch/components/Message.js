import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '#src/shared/theme/index.js';
import { Band, Face, Large, Small, Title } from './Face.js';

/** A few words under an optional `figure`, with the children as buttons. Words that do not fit scroll. */
export function Message({ title, figure, figureStyle, text, children }) {
  return (
    <Face>
      {title && <Title text={title} color={colors.brand} />}
      <Band top={32} bottom={children ? 96 : 126} width={126}>
        <ScrollView tabIndex={0} style={styles.words} contentContainerStyle={styles.content}>
          {figure && <Large style={figureStyle}>{figure}</Large>}
          <Small role="status" color={colors.text}>
            {text}
          </Small>
        </ScrollView>
      </Band>
      {children && (
        <Band top={98} bottom={142} width={122}>
          {children}
        </Band>
      )}
    </Face>
  );
}

const styles = StyleSheet.create({
  words: { height: '100%' },
  content: { flexGrow: 1, justifyContent: 'center', alignItems: 'center' },
});
