export const IDLE_TIMEOUT_MINUTES = 15;
