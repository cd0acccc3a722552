export { LostScreen as default } from '~/shell/lost-screen';
