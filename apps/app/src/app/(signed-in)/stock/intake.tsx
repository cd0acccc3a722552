export { IntakeScreen as default } from '~/features/lots/intake-screen';
