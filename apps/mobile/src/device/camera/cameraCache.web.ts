// A picture's temporary address dies with its page.

export function clearCameraCache(): void {}

export const findUnclaimedShot = async (): Promise<string | undefined> => undefined;
