export const codeKeyboard = 'default';

export const useKeyboardHeight = (): number => 0;
