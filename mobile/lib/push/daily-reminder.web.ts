/** A browser cannot schedule a notification for a page that is closed. */
export const CAN_REMIND = false;

export async function scheduleReminder(): Promise<void> {}
