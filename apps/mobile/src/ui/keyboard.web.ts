// Browsers keep the focused field in view themselves.
export { KeyboardAvoidingView } from 'react-native';
