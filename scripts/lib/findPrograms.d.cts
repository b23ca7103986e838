export function findBrowser(): string | undefined;
export function findOnPath(name: string): string | undefined;
