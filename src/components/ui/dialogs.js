import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { i18n } from '../../i18n';
import { onSignOut } from '../../stores/session';

/** The queue that `DialogHost` shows. */
export const useDialogs = create(() => ({ requests: [] }));

let requestCount = 0;

/** Resolves to the `value` of the pressed action, or to undefined when the dialog is dismissed. */
function openDialog(dialog) {
  Keyboard.dismiss();
  requestCount += 1;
  return new Promise((resolve) => {
    const request = { ...dialog, id: requestCount, resolve };
    useDialogs.setState(({ requests }) => ({ requests: [...requests, request] }));
  });
}

export function finishDialog(request, value) {
  useDialogs.setState(({ requests }) => ({
    requests: requests.filter((other) => other !== request),
  }));
  request.resolve(value);
}

// A session can end at any moment, and its dialogs name other members and act on its account.
onSignOut(() => useDialogs.getState().requests.forEach((request) => finishDialog(request)));

/** Asks a question; resolves to true when the member confirms. */
export async function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
}) {
  const isConfirmed = await openDialog({
    title,
    message,
    buttons: [
      {
        label: confirmLabel ?? i18n.t('actions.ok'),
        variant: isDestructive ? 'danger' : 'primary',
        value: true,
      },
      { label: cancelLabel ?? i18n.t('actions.cancel'), variant: 'neutral' },
    ],
  });
  return Boolean(isConfirmed);
}

/**
 * Asks before typed text is lost; resolves to true when the member gives it up. `options`
 * override those of `confirm`.
 */
export function confirmDiscard(options) {
  return confirm({
    title: i18n.t('unsaved.title'),
    message: i18n.t('unsaved.message'),
    confirmLabel: i18n.t('unsaved.leave'),
    cancelLabel: i18n.t('unsaved.stay'),
    isDestructive: true,
    ...options,
  });
}

/** Shows a message with one button; resolves when it is closed. */
export function showAlert({ title, message, buttonLabel }) {
  return openDialog({ title, message, buttons: [{ label: buttonLabel ?? i18n.t('actions.ok') }] });
}

/**
 * Lists `actions` (`{label, icon, onPress, isDestructive, isSelected, requiresConnection}`; falsy
 * entries are skipped) and calls the chosen `onPress` after the menu has closed.
 */
export async function showActionMenu({ title, message, actions }) {
  const chosenAction = await openDialog({
    title,
    message,
    actions: actions.filter(Boolean),
    buttons: [{ label: i18n.t('actions.close'), variant: 'neutral' }],
  });
  await chosenAction?.onPress();
}
