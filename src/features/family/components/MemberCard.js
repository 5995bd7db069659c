import { View } from 'react-native';
import { Card, Icon, Ring, Tag, Text } from '#src/shared/components/index.js';
import { colors, layout } from '#src/shared/theme/index.js';
import { useCareWording } from '../hooks/useCareWording.js';
import { memberName, seriesOf } from './sharedData.js';

const NO_SCORE = '—';

export function MemberCard({ member, onPress }) {
  const { t, format, syncLine, unscoredLine } = useCareWording();
  const { shared, alert, stale } = member;
  const latest = seriesOf(member, 'score').at(-1);
  const score = latest && format.number(latest.value);
  const scoreLine = latest ? t('family.scoreOn', { score, date: format.day(latest.date) }) : t('family.noScore');
  const lines = [shared.score && scoreLine, unscoredLine(member), syncLine(member)].filter(Boolean);
  const tags = [
    alert && { icon: 'warning', accent: colors.bad, label: t('family.choices.alert') },
    stale && { icon: 'offline', accent: colors.caution, label: t('family.stale.title') },
  ].filter(Boolean);

  return (
    <Card
      accent={alert && colors.bad}
      label={format.list([memberName(member), ...tags.map(({ label }) => label), ...lines])}
      onPress={onPress}
    >
      <View style={layout.row}>
        <Ring size={56} share={(latest?.value ?? 0) / 100} accent={latest && !stale ? colors.brand : colors.faint}>
          {shared.score ? <Text variant="strong">{score ?? NO_SCORE}</Text> : <Icon name="person" />}
        </Ring>
        <View style={layout.fill}>
          <Text variant="strong">{memberName(member)}</Text>
          {lines.map((line) => (
            <Text key={line} variant="caption">
              {line}
            </Text>
          ))}
        </View>
        <Icon name="forward" color={colors.faint} size={16} />
      </View>
      {tags.length > 0 && (
        <View style={layout.wrap}>
          {tags.map((tag) => (
            <Tag key={tag.icon} {...tag} />
          ))}
        </View>
      )}
    </Card>
  );
}
