import type { TextInputProps } from 'react-native';

export const LINK_KEYBOARD = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'https://',
} satisfies TextInputProps;
