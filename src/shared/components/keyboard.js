// What keeps a form usable while the keyboard is open.
import { createContext, useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';

// Room for the error that stands under a field.
const FIELD_MARGIN = 48;

const FooterHeight = createContext([0, () => {}]);

export const KeyboardRoot = KeyboardProvider;

/** Without `automaticOffset` the library takes the view to begin at the top of the screen, which none of ours does. */
export function AboveKeyboard(props) {
  return (
    <FooterHeight value={useState(0)}>
      <KeyboardAvoidingView automaticOffset behavior="padding" {...props} />
    </FooterHeight>
  );
}

/** The buttons that ride on the keyboard, and that a field must therefore clear too. */
export function FormFooter(props) {
  const [, setHeight] = useContext(FooterHeight);
  return <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} {...props} />;
}

export function FormScroll(props) {
  const [footerHeight] = useContext(FooterHeight);
  return <KeyboardAwareScrollView bottomOffset={footerHeight + FIELD_MARGIN} {...props} />;
}
