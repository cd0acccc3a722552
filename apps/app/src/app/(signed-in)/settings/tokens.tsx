export { TokensScreen as default } from '~/features/organizations/tokens-screen';
