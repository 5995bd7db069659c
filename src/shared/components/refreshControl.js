import { RefreshControl } from 'react-native';
import { colors } from '../theme/index.js';

/** The props that let a `Screen` be refreshed: here, by pulling it down. */
export const refreshControl = ({ refreshing, onRefresh }) => ({
  scrollProps: {
    refreshControl: <RefreshControl refreshing={refreshing} onRefresh={onRefresh} tintColor={colors.soft} />,
  },
});
