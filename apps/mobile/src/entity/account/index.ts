export { deleteAccount } from './api/deleteAccount';
export { postCodeRequest } from './api/postCodeRequest';
export { postCodeVerification } from './api/postCodeVerification';
export { postSignOut } from './api/postSignOut';
export { ACCOUNT_QUERY_KEY, useAccountQuery } from './model/useAccountQuery';
