const RETRYABLE_CODES = ['timeout', 'unreachable', 'service_unavailable', 'internal_error'];
const SILENT_CODES = ['cancelled', 'session_ended', 'token_expired', 'not_admin'];

const CLIENT_MESSAGES = {
  timeout: 'The server took too long.',
  unreachable: 'The server cannot be reached.',
  cancelled: 'The request was cancelled.',
  session_ended: 'Your session has ended. Sign in again.',
};

/** A problem response, or a failure with a code of CLIENT_MESSAGES. `message` is for the user. */
export class ApiError extends Error {
  /** @param {Partial<import('./schema').components['schemas']['Problem']>} problem */
  constructor({ code, detail = CLIENT_MESSAGES[code], errors = [], recordId }) {
    super(detail);
    this.code = code;
    this.fieldErrors = errors;
    this.recordId = recordId;
    this.isRetryable = RETRYABLE_CODES.includes(code);
    // The screen that asked is gone, or Sign In already explains the failure.
    this.isSilent = SILENT_CODES.includes(code);
  }
}
