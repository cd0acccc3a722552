export { FacilitiesScreen as default } from '~/features/organizations/facilities-screen';
