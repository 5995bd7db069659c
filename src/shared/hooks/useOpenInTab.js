import { useNavigation } from '@react-navigation/native';

/** `openInTab(tab, screen, params)` opens a screen in a tab's stack from anywhere, closing what lies above the tabs. */
export function useOpenInTab() {
  const navigation = useNavigation();
  return (tab, screen, params) =>
    navigation.navigate('Tabs', { screen: tab, params: { screen, params, initial: false, pop: true } }, { pop: true });
}
