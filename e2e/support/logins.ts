export { logins } from '../../dev/accounts';
