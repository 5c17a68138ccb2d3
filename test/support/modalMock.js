import { createElement, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** Like the preset's mock, but calls `onDismiss` after closing, as iOS does. */
export default function Modal({ visible = true, onDismiss, ...props }) {
  const wasVisible = useRef(visible);
  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  });
  return visible ? createElement('Modal', props) : null;
}
