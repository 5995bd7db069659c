// No keyboard opens here. These check what react-native-keyboard-controller is told, which decides where things land.
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Screen } from '#src/shared/components/Screen.js';
import { Sheet } from '#src/shared/components/Sheet.js';
import { renderInEnglish } from './support.js';

jest.mock('react-native-keyboard-controller', () => ({
  KeyboardAvoidingView: 'KeyboardAvoidingView',
  KeyboardAwareScrollView: 'KeyboardAwareScrollView',
}));

// Without `automaticOffset` the library takes the view's place in its parent for its place on the screen, and lifts
// too little by the height of the status bar and the strip.
const LIFTED = { behavior: 'padding', automaticOffset: true };

test("a screen's footer rides on the keyboard, and the field in use clears the footer", async () => {
  await renderInEnglish(
    <NavigationContainer>
      <Screen title="Goals" footer={<Text>Save</Text>} />
    </NavigationContainer>,
  );
  expect(screen.UNSAFE_getByType('KeyboardAvoidingView').props).toMatchObject(LIFTED);
  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: 130 } } });
  expect(screen.UNSAFE_getByType('KeyboardAwareScrollView').props.bottomOffset).toBeGreaterThan(130);
});

test('a sheet rides on the keyboard', async () => {
  await renderInEnglish(<Sheet title="Note" onClose={() => {}} />);
  expect(screen.UNSAFE_getByType('KeyboardAvoidingView').props).toMatchObject(LIFTED);
});
