// What keeps a form usable while the keyboard is open.
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

export const KeyboardRoot = KeyboardProvider;

export const AboveKeyboard = (props) => <KeyboardAvoidingView behavior="padding" {...props} />;

export { KeyboardAwareScrollView as FormScroll } from 'react-native-keyboard-controller';
