export const NotificationFeedbackType = { Success: 'success', Warning: 'warning', Error: 'error' };
export const notificationAsync = jest.fn(async () => {});
export const selectionAsync = jest.fn(async () => {});
