export { CommoditiesScreen as default } from '~/features/organizations/commodities-screen';
