import { buildAction, buildList, buildPreview, buildRead } from './requests';

/** @typedef {import('./requests').Schemas} Schemas */
/** @template Result @typedef {import('./requests').ApiRequest<Result>} ApiRequest */

const PATH = '/notifications';
const TOPICS = ['notifications'];

/** @returns {ApiRequest<Schemas['Page_NotificationResponse_']>} */
export const listNotifications = (filters) => buildList(PATH, TOPICS, filters);

/** @returns {ApiRequest<Schemas['NotificationResponse']>} */
export const getNotification = (notificationId) => buildRead(`${PATH}/${notificationId}`, TOPICS);

/** @returns {ApiRequest<Schemas['Page_RecipientResponse_']>} */
export const listRecipients = (notificationId) =>
  buildList(`${PATH}/${notificationId}/recipients`, [...TOPICS, 'dealers']);

/**
 * @param {Schemas['AudienceSelection']} selection
 * @returns {ApiRequest<Schemas['NotificationPreview']>}
 */
export const previewNotification = (selection) =>
  buildPreview(`${PATH}/preview`, ['dealers'], selection);

/**
 * @param {Schemas['NotificationCreate']} notification
 * @returns {ApiRequest<Schemas['NotificationResponse']>}
 */
export const createNotification = (notification) => buildAction(PATH, notification, PATH);

/** @returns {ApiRequest<Schemas['NotificationResponse']>} */
export const cancelNotification = (notificationId) =>
  buildAction(`${PATH}/${notificationId}/cancel`, undefined, PATH);
