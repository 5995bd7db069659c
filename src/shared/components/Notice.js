import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../hooks/useSave.js';
import { colors, layout, space, surfaces, tinted } from '../theme/index.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const TONES = {
  info: { icon: 'info' },
  good: { icon: 'check', accent: colors.good },
  caution: { icon: 'warning', accent: colors.caution },
  bad: { icon: 'warning', accent: colors.bad, role: 'alert' },
};

/** A boxed remark. Its children are the buttons that it offers. */
export function Notice({ tone = 'info', icon, title, text, children }) {
  const { accent, role, ...look } = TONES[tone];
  return (
    <View role={role} style={[surfaces.well, styles.notice, accent ? tinted(accent) : styles.plain]}>
      <View style={[layout.row, styles.top]}>
        <Icon name={icon ?? look.icon} color={accent} />
        <View style={[layout.fill, layout.tight]}>
          {title ? <Text variant="strong">{title}</Text> : null}
          {text ? <Text variant="soft">{text}</Text> : null}
        </View>
      </View>
      {children ? <View style={layout.wrap}>{children}</View> : null}
    </View>
  );
}

/** Why some work failed, if it did. */
export function Failure({ error, title }) {
  const errorText = useErrorText();
  return error ? <Notice tone="bad" title={title} text={errorText(error)} /> : null;
}

export function MedicalNotice() {
  const { t } = useTranslation();
  return <Text variant="caption">{t('common.notMedicalAdvice')}</Text>;
}

const styles = StyleSheet.create({
  notice: { padding: 14, gap: space.md },
  plain: { backgroundColor: colors.card },
  top: { alignItems: 'flex-start' },
});
