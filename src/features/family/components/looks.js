import { METRICS } from '../../../core/metrics.js';
import { colors } from '../../../shared/theme/index.js';

const OWN_LOOKS = { score: { icon: 'today', accent: colors.brand }, alert: { icon: 'bell', accent: colors.caution } };

export const lookOf = (choice) => OWN_LOOKS[choice] ?? { icon: METRICS[choice]?.icon, accent: METRICS[choice]?.accent };
