import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

export const SheetInput = BottomSheetTextInput as ComponentType<TextInputProps>;
