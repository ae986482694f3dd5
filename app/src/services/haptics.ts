import * as Haptics from 'expo-haptics';

const ignoreMissingMotor = () => undefined;

export const tick = (): void => void Haptics.selectionAsync().catch(ignoreMissingMotor);

export function buzz(succeeded: boolean): void {
  const { Success, Error } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(succeeded ? Success : Error).catch(ignoreMissingMotor);
}
