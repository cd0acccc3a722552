export { SetupScreen as default } from '~/features/sign-in/setup-screen';
