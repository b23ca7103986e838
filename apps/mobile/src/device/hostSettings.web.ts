import type { HostSettings } from './hostSettings';

// Expo's development server writes no settings into the page.
const served = document.getElementById('host-settings')?.textContent;

export const hostSettings: HostSettings = served ? JSON.parse(served) : { serverUrl: null, demo: false, seedUrl: null };
