import { accents, colors } from '../../../shared/theme/index.js';

const OWN_LOOKS = { score: { icon: 'today', accent: colors.brand }, alert: { icon: 'bell', accent: colors.caution } };

export const lookOf = (choice) => OWN_LOOKS[choice] ?? { icon: choice, accent: accents[choice] };
