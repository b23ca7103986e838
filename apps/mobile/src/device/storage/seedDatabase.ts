/** Only the browser's host offers a filled shop. */
export async function seedDatabase(_databaseName: string): Promise<void> {}
