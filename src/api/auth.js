import { buildAction, buildRead } from './requests';

/** @typedef {import('./requests').Schemas} Schemas */

export const logIn = ({ email, password }) => buildAction('/auth/login', { email, password });

export const refreshTokens = (refreshToken) => buildAction('/auth/refresh', { refreshToken });

export const logOut = (refreshToken) => buildAction('/auth/logout', { refreshToken });

export const getProfile = () => buildRead('/me', []);
