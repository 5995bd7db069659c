// What to type into the app on the phone that sends the data.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Section, Text } from '#src/shared/components/index.js';
import { useCopy } from '#src/shared/hooks/useCopy.js';
import { layout } from '#src/shared/theme/index.js';

const EXAMPLE = '{ "date": "2027-01-09", "steps": 8412, "sleep": 452 }';

function Copyable({ label, text, testID }) {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <View style={layout.row}>
      <View style={[layout.fill, layout.tight]}>
        <Text variant="overline">{label}</Text>
        <Text variant="label" selectable testID={testID}>
          {text}
        </Text>
      </View>
      <Button
        small
        kind="secondary"
        label={t('common.copy')}
        spoken={`${t('common.copy')}, ${label}`}
        onPress={() => copy(text)}
      />
    </View>
  );
}

export function SenderSteps({ sender, address, feedKey }) {
  const { t } = useTranslation();
  const steps = t(`feed.steps.${sender}`, { example: EXAMPLE }).split('\n');
  return (
    <>
      <Card>
        <Copyable label={t('feed.address')} text={`${address}/api/feed`} testID="feed-address" />
        <Copyable label={t('feed.headerName')} text="Authorization" />
        <Copyable label={t('feed.headerValue')} text={`Bearer ${feedKey}`} testID="feed-key" />
        <Text variant="caption">{t('feed.shownOnce')}</Text>
      </Card>
      <Section title={t('feed.stepsTitle')}>
        {steps.map((step, index) => (
          <View key={step} style={[layout.row, { alignItems: 'flex-start' }]}>
            <Text variant="strong">{index + 1}</Text>
            <Text style={layout.fill}>{step}</Text>
          </View>
        ))}
      </Section>
    </>
  );
}
