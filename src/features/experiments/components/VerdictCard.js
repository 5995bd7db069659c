// A habit's result. Only a change beyond the usual gets colour and a big figure; otherwise the doubt is what stands out.
import { StyleSheet, View } from 'react-native';
import { Card, Figure, Icon, Text } from '#src/shared/components/index.js';
import { useWording } from '#src/shared/hooks/index.js';
import { resultTexts } from '#src/shared/i18n/resultText.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { RangeBar } from './RangeBar.js';
import { basisText, offPlanText } from './experimentText.js';
import { verdictLook } from './looks.js';

export function VerdictCard({ metric, habit }) {
  const wording = useWording();
  const { result } = habit;
  const said = resultTexts(wording, metric, result);
  const { icon, accent } = verdictLook(result);
  const smallFigures = [!accent && said.effect, said.otherFigure].filter(Boolean).join(' · ');
  const basis = basisText(wording.t, habit);
  const offPlan = offPlanText(wording.t, habit);
  return (
    <Card accent={accent} testID="verdict">
      <View style={layout.tight}>
        {basis ? <Text variant="overline">{basis}</Text> : null}
        <View style={[layout.row, styles.verdict]}>
          <Icon name={icon} color={accent} size={24} weight={2.6} />
          <Text variant="heading" level={2} color={accent} style={layout.fill}>
            {said.verdict}
          </Text>
        </View>
        {accent ? <Figure variant="display" text={said.effect} /> : null}
        {smallFigures ? <Text variant="soft">{smallFigures}</Text> : null}
      </View>
      <View style={layout.tight}>
        <Text variant={result.evidence === 'within_usual' ? 'heading' : 'strong'}>{said.sureness}</Text>
        <Text variant="soft">{said.explanation}</Text>
      </View>
      {result.range && (
        <>
          <View style={layout.tight}>
            <Text variant="label" color={colors.text}>
              {said.range}
            </Text>
            <RangeBar result={result} />
          </View>
          {offPlan ? <Text variant="soft">{offPlan}</Text> : null}
          <Text variant="caption">{said.limit}</Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ verdict: { gap: 6 } });
