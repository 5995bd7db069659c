// The first step of an import: which device or app the user has, and then the few steps to its export.
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button, Card, Notice, Row, Rows, Screen, Section, Text } from '#src/shared/components/index.js';
import { useAttempt } from '#src/shared/hooks/index.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { DEVICES } from '../devices.js';
import { EarlierImports } from './EarlierImports.js';
import { FileProblem } from './UnreadFiles.js';

const nameOf = (t, { id, name }) => name ?? t(`history.devices.${id}`);

function DeviceSteps({ device, failure, choose, setDevice, navigation }) {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const { steps, url, product, files, isUnreadable } = device;
  const site = url?.replace('https://', '');
  return (
    <Screen
      leave="close"
      overline={t('data.import.title')}
      title={nameOf(t, device)}
      action={<Button small kind="quiet" label={t('data.import.otherDevice')} onPress={() => setDevice(null)} />}
      footer={
        isUnreadable ? (
          <Button label={t('feed.title')} onPress={() => navigation.navigate('Feed')} />
        ) : (
          <Button icon="file" label={t('data.import.choose')} onPress={choose} />
        )
      }
    >
      {failure && <FileProblem tone="bad" problem={failure} />}
      {isUnreadable ? (
        <Notice text={t('history.errors.database')} />
      ) : (
        <Card role="list">
          {steps.map((step, index) => (
            <View key={step} role="listitem" style={[layout.row, styles.step]}>
              <Text variant="strong" color={colors.brand} style={styles.number}>
                {index + 1}
              </Text>
              <Text style={layout.fill}>{t(`history.steps.${step}`, { site, product, files })}</Text>
            </View>
          ))}
        </Card>
      )}
      {site && (
        <Button
          kind="secondary"
          icon="globe"
          label={t('data.import.openSite', { site: site.split('/')[0] })}
          onPress={() => attempt(() => Linking.openURL(url))}
        />
      )}
      {!isUnreadable && <Text variant="caption">{t('data.import.private')}</Text>}
    </Screen>
  );
}

function DeviceList({ failure, choose, cancel, setDevice }) {
  const { t } = useTranslation();
  return (
    <Screen
      leave="close"
      title={t('data.import.title')}
      footer={<Button kind="secondary" icon="file" label={t('data.import.choose')} onPress={choose} />}
    >
      {failure && <FileProblem tone="bad" problem={failure} />}
      <Text variant="soft">{t('data.import.intro')}</Text>
      <Section title={t('data.import.whichDevice')}>
        <Rows>
          {DEVICES.map((device) => (
            <Row
              key={device.id}
              icon={device.icon}
              accent={colors.brand}
              title={nameOf(t, device)}
              onPress={() => setDevice(device)}
            />
          ))}
        </Rows>
      </Section>
      <EarlierImports onUndone={cancel} />
    </Screen>
  );
}

export const ChooseDevice = (step) => (step.device ? <DeviceSteps {...step} /> : <DeviceList {...step} />);

const styles = StyleSheet.create({ step: { alignItems: 'baseline' }, number: { minWidth: 12 } });
