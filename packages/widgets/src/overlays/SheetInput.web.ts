// The sheet's own input needs native focus tracking, and a browser makes room for its keyboard by itself.
export { TextInput as SheetInput } from 'react-native';
