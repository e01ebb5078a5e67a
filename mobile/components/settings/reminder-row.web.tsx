/** A browser has no reminder. This keeps the phones' time picker out of the web build. */
export function ReminderRow(): null {
  return null;
}
