export { HostSignInScreen } from './HostSignInScreen';
