import { navigate } from '../../src/navigation/navigationRef';
import { setPreferences } from '../../src/stores/preferences';
import { showToast } from '../../src/components/ui';

// A phone wraps Korean between words and draws no focus ring inside a text field. Its text shrinks
// in a row only with flexShrink, and then below the width of its longest word.
const PHONE_STYLES = `
  body { word-break: keep-all; }
  :where([dir='auto']:not(input, textarea)) { min-width: 0; max-width: 100%; flex-shrink: 0; }
  input, textarea { outline: none; }
  textarea { field-sizing: content; }
  #root { max-width: 480px; margin: 0 auto; }
`;

/**
 * Completes `window.doranPreview`, the control surface of tests and screenshots. A script that
 * runs before the bundle may set its `apiUrl` and `insets`.
 */
export function installPreview() {
  const style = document.createElement('style');
  style.textContent = PHONE_STYLES;
  document.head.append(style);

  const preview = {
    ...window.doranPreview,
    navigate,
    setPreferences,
    openSettingsCount: 0,
    openSettings() {
      preview.openSettingsCount += 1;
      showToast('A phone opens its settings here.', { tone: 'info' });
    },
  };
  window.doranPreview = preview;
  return preview;
}
