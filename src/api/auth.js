import { buildAction, buildRead } from './requests';

/** @typedef {import('./requests').Schemas} Schemas */

export const logIn = ({ email, password }) => buildAction('/auth/login', { email, password });

export const refreshTokens = (refreshToken) => buildAction('/auth/refresh', { refreshToken });

export const logOut = (refreshToken) => buildAction('/auth/logout', { refreshToken });

export const getProfile = () => buildRead('/me', []);

/** @param {Schemas['ProfileUpdate']} profile */
export const saveProfile = (profile) => ({ method: 'PUT', url: '/me', data: profile });

/** @param {Schemas['PasswordChange']} passwords */
export const changePassword = (passwords) => buildAction('/me/password', passwords);

export const requestResetCode = (email) => buildAction('/auth/forgot', { email });

/** @param {Schemas['ResetRequest']} reset */
export const resetPassword = (reset) => buildAction('/auth/reset', reset);
