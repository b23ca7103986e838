import type * as Phone from './upi';

/** A browser cannot see which apps are installed, so it offers the QR code alone. */
export const listUpiApps: typeof Phone.listUpiApps = async () => [];
export const openUpiApp: typeof Phone.openUpiApp = async (_, link) => location.assign(link);
