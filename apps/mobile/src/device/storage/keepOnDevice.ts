/** An installed app has its code and its data on the device already. */
export function keepOnDevice(): void {}

export const askToKeepData = async (): Promise<boolean> => true;

export const wasDataKept = (): boolean => true;
