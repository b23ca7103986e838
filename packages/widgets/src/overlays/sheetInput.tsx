import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentProps } from 'react';
import type { TextInputProps } from 'react-native-paper';

export const renderSheetInput: TextInputProps['render'] = (input) => (
  <BottomSheetTextInput {...(input as ComponentProps<typeof BottomSheetTextInput>)} />
);
