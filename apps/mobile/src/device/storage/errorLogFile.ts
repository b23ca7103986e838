import { File, Paths } from 'expo-file-system';
import { Share } from 'react-native';

const logFile = () => new File(Paths.document, 'errors.log');

export const loadErrorLog = (): string => (logFile().exists ? logFile().textSync() : '');

export const saveErrorLog = (text: string): void => logFile().write(text);

export async function shareErrorLog(): Promise<void> {
  await Share.share({ message: loadErrorLog() });
}
