import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
} from 'react-native';

export const BottomSheetModalProvider = ({ children }) => children;

/** Unlike the library's mock, shows its content only while presented, and reports an unmount. */
export function BottomSheetModal({ ref, onDismiss, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  const reportDismissal = useEffectEvent(onDismiss);
  useEffect(() => () => reportDismissal(), []);
  return isPresented ? children : null;
}
