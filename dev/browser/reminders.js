/** Keeps the schedule in `preview.reminders` and fires nothing. */
export function createReminders(preview) {
  preview.reminders = [];
  const hasPermission = async () => !preview.areRemindersDenied;
  return {
    hasPermission,
    requestPermission: hasPermission,
    async replaceAll(reminders) {
      preview.reminders = reminders;
    },
    onPress: () => () => {},
  };
}
