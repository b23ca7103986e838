import { download } from '../sharing/download.web';

const KEY = 'parchi.errors';

export const loadErrorLog = (): string => localStorage.getItem(KEY) ?? '';

export const saveErrorLog = (text: string): void => localStorage.setItem(KEY, text);

export const shareErrorLog = async (): Promise<void> => download(new Blob([loadErrorLog()]), 'parchi-errors.txt');
