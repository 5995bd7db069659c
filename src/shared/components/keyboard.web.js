// A browser moves the page for its keyboard by itself.
export { Fragment as KeyboardRoot } from 'react';
export { View as AboveKeyboard, ScrollView as FormScroll } from 'react-native';
