import { Icon } from '#src/shared/components/Icon.js';
import { Touch } from '#src/shared/components/Touch.js';
import { colors, corners, layout } from '#src/shared/theme/index.js';
import { Face } from '../components/Face.js';
import { ScoreRing, useScore } from '../components/ScoreRing.js';
import { useLink } from '../hooks/useLink.js';

const ROUND = { borderRadius: corners.round };

/** The score alone, at any size. A tap opens the app. */
export function ComplicationScreen({ navigation }) {
  const { total, spoken } = useScore();
  const signedIn = Boolean(useLink('token'));
  const problem = useLink('problem');
  const sign = signedIn ? problem && 'offline' : 'lock';
  return (
    <Face>
      <Touch
        label={spoken}
        style={[layout.fill, layout.centre, ROUND]}
        onPress={() => navigation.popTo(signedIn ? 'Home' : 'SignIn')}
      >
        <ScoreRing total={total} size={148}>
          {sign && <Icon name={sign} color={colors.caution} size={24} />}
        </ScoreRing>
      </Touch>
    </Face>
  );
}
