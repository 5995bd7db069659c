// Values are stored in metric units and converted only for showing and typing.
export const UNIT_SYSTEMS = ['metric', 'imperial'];
export const ML_PER_FL_OZ = 29.5735295625;

const KG_PER_LB = 0.45359237;

const IMPERIAL = {
  ml: { unit: 'flOz', size: ML_PER_FL_OZ, decimals: 1 },
  kg: { unit: 'lb', size: KG_PER_LB, decimals: 1 },
};

/** The unit that a user sees for a metric's description, and how many stored units it holds. */
export const shownUnit = ({ unit, decimals }, system) =>
  (system === 'imperial' && IMPERIAL[unit]) || { unit, size: 1, decimals };
