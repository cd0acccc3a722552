export { SeasonsScreen as default } from '~/features/organizations/seasons-screen';
