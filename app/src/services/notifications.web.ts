// A browser gets the unread badge only. With no permission, nothing registers a device or shows a notification.

export const notificationPermission = () => Promise.resolve('refused');
export const askToNotify = notificationPermission;
export const onNotificationTap = () => () => undefined;

const neverCalled = () => undefined;
export { neverCalled as pushDevice, neverCalled as showNotification };
