/** The error codes with which the server ends a session. */
export const SIGN_OUT_REASONS = ["session_expired", "member_deactivated", "office_inactive"];
