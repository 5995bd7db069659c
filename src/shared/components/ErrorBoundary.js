import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme/index.js';
import { Blank } from './Blank.js';
import { Button } from './Button.js';

export function Crashed({ onRetry }) {
  const { t } = useTranslation();
  return (
    <View role="alert" style={styles.page}>
      <Blank icon="warning" accent={colors.caution} title={t('common.crash.title')} text={t('common.crash.text')}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </Blank>
    </View>
  );
}

export class ErrorBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    return this.state.crashed ? <Crashed onRetry={() => this.setState({ crashed: false })} /> : this.props.children;
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: space.gutter, backgroundColor: colors.ground },
});
