export const OFFLINE_WRITE_MESSAGE = 'Reconnect to make changes.';
export const NOT_ADMIN_MESSAGE = 'Not an authorised administrator.';
