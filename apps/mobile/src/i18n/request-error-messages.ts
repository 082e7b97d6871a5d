import { ApiError } from '@books/replica';
import { i18n } from '@lingui/core';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

const REQUEST_ERROR_MESSAGES: Record<string, MessageDescriptor> = {
  network_error: msg`Cannot reach the server. Check your connection and try again.`,
  unauthorized: msg`Your sign-in has expired. Sign in again.`,
  rate_limited: msg`Too many tries. Wait a while and try again.`,
  invalid_contact: msg`Enter a valid mobile number or e-mail address.`,
  code_invalid: msg`Code wrong or expired`,
  send_failed: msg`The code could not be sent. Try again later.`,
  sms_unavailable: msg`Text messages are not available. Use an e-mail address.`,
  email_unavailable: msg`E-mail is not available. Use a mobile number.`,
  contact_taken: msg`This number or address already belongs to another account.`,
  invite_invalid: msg`Invite code invalid or expired`,
  already_member: msg`You are already in this shop.`,
  permission_denied: msg`You do not have permission for this. Ask the owner.`,
  not_a_member: msg`You are no longer a member of this shop.`,
  member_removed: msg`You are no longer a member of this shop.`,
  invalid_request: msg`Something is missing or out of range. Check what you entered.`,
  request_too_large: msg`This is too much to send at once.`,
  not_found: msg`The server does not offer this. It may need an update.`,
  server_error: msg`The server has a problem. Try again in a moment.`,
  database_unavailable: msg`The server has a problem. Try again in a moment.`,
};

export function describeRequestError(error: unknown): string {
  const message = error instanceof ApiError ? REQUEST_ERROR_MESSAGES[error.code] : undefined;
  return i18n._(message ?? msg`Something went wrong. Try again.`);
}
