export { PartnersScreen as default } from '~/features/organizations/partners-screen';
