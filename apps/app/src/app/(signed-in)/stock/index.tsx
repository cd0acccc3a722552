export { StockScreen as default } from '~/features/lots/stock-screen';
