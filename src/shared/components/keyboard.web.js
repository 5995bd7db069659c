// A browser moves the page for its keyboard by itself.
import { ScrollView } from 'react-native';

export { Fragment as KeyboardRoot } from 'react';
export { View as AboveKeyboard, View as FormFooter } from 'react-native';

// It takes the focus, so that the arrow keys can scroll a page that has no control.
export const FormScroll = (props) => <ScrollView tabIndex={0} {...props} />;
