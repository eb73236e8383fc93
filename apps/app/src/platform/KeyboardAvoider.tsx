import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/** Android needs the padding too: an edge-to-edge window does not shrink for the keyboard. */
export function KeyboardAvoider(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}
