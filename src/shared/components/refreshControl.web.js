import { RoundButton } from './Button.js';

// A browser has no pull-to-refresh, so it gets a button.
export const refreshControl = ({ label, refreshing, onRefresh }) => ({
  action: <RoundButton icon="refresh" label={label} aria-busy={refreshing} disabled={refreshing} onPress={onRefresh} />,
});
