/** An installed app is on the device already. */
export function keepAppOffline(): void {}
