export { ProductsScreen as default } from '~/features/lots/products-screen';
