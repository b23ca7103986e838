/** An installed app has its code and its data on the device already. */
export function keepOnDevice(): void {}
